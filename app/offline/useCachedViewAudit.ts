import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useStaleReason } from '@/hooks/useStaleReason';
import { hasErrorCode } from '@/lib/api/ApiError';
import type { QueryState } from '@/lib/api/queryState';
import type { PatientSummary, Schemas } from '@/lib/api/types';
import { formatListName } from '@/lib/patients/formatPatient';
import { reportError } from '@/lib/reportError';

interface ViewedRecord extends Pick<Schemas['CreateAuditEventRequest'], 'action' | 'entityId'> {
  /** Undefined until the record is on screen. */
  patient: PatientSummary | undefined;
}

/**
 * Audits one view, the caller's time on screen, if the server has not: it audits each record that it sends.
 * Give the caller a `key` if `entityId` can change.
 */
export function useCachedViewAudit(
  { action, entityId, patient }: ViewedRecord,
  query: QueryState<unknown>,
): void {
  const { cryptography } = useServices();
  const { outbox } = useSession();
  const view = useRef<{ shownAt: string; patient: PatientSummary } | null>(null);
  const isAudited = useRef(false);
  const isStale = useStaleReason(query) !== null;
  const isShown = patient !== undefined && !hasErrorCode(query.error, 'not_found');
  // A failed fetch counts as fetched too.
  const isServed = query.isFetchedAfterMount === true && query.error === null && query.data !== undefined;

  const reportView = useEffectEvent(() => {
    if (!view.current || isAudited.current) return;
    isAudited.current = true;
    const { shownAt, patient: viewedPatient } = view.current;
    outbox
      .addEntry({
        patient: { id: viewedPatient.id, displayName: formatListName(viewedPatient) },
        write: {
          type: 'audit_event',
          body: { id: cryptography.createUuid(), action, entityId, at: shownAt },
        },
      })
      .catch((error: unknown) => reportError('auditCachedView', error));
  });

  useEffect(() => {
    if (isServed) isAudited.current = true;
    if (isShown) view.current ??= { shownAt: new Date().toISOString(), patient };
    if (isStale || query.error) reportView();
  }, [isServed, isShown, isStale, patient, query.error]);

  // The user left before the server answered. If the request did arrive, the server drops the duplicate.
  useEffect(() => () => reportView(), []);
}
