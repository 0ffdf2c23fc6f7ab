import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

import type { StaleReason } from '@/hooks/useStaleReason';

export interface StaleData {
  reason: StaleReason;
  updatedAt: number;
  refetch: () => Promise<unknown>;
}

interface BannerSlot {
  id: string;
  isPrimary: boolean;
  staleData: StaleData | null;
}

const REASONS_BY_PRIORITY = ['offline', 'failed', 'slow'] as const;

const SlotsContext = createContext<BannerSlot[]>([]);
const SetSlotsContext = createContext<Dispatch<SetStateAction<BannerSlot[]>> | null>(null);

/** Wraps a screen, so that all its stale queries share one banner. */
export function StaleDataScope({ children }: { children: ReactNode }) {
  const [slots, setSlots] = useState<BannerSlot[]>([]);
  return (
    <SetSlotsContext value={setSlots}>
      <SlotsContext value={slots}>{children}</SlotsContext>
    </SetSlotsContext>
  );
}

/**
 * Reports `staleData` to the screen. Returns the whole screen's stale data to one caller, the primary
 * one or else the first with stale data, and null to the others.
 */
export function useScreenStaleData(staleData: StaleData | null, isPrimary: boolean): StaleData | null {
  const id = useId();
  const slots = use(SlotsContext);
  const setSlots = use(SetSlotsContext);
  const getStaleData = useEffectEvent(() => staleData);

  useEffect(() => {
    const slot = { id, isPrimary, staleData: getStaleData() };
    if (!setSlots || (!slot.staleData && !isPrimary)) return;
    setSlots((others) => [...others, slot]);
    return () => setSlots((all) => all.filter((other) => other !== slot));
  }, [id, isPrimary, setSlots, staleData?.reason, staleData?.updatedAt]);

  // A sheet renders outside its screen's scope.
  if (!setSlots) return staleData;
  const shownSlot = slots.find((slot) => slot.isPrimary) ?? slots[0];
  return shownSlot?.id === id ? mergeStaleData(slots.flatMap((slot) => slot.staleData ?? [])) : null;
}

function mergeStaleData(items: StaleData[]): StaleData | null {
  const reason = REASONS_BY_PRIORITY.find((candidate) => items.some((item) => item.reason === candidate));
  if (!reason) return null;
  return {
    reason,
    updatedAt: Math.min(...items.map(({ updatedAt }) => updatedAt)),
    refetch: () => Promise.all(items.map(({ refetch }) => refetch())),
  };
}
