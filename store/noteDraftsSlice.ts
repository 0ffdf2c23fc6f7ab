import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Chart } from '@/lib/api/types';

interface NoteDraft {
  encounterId: string;
  patientId: string;
  /** True for a note that was started on this device, and that the server may not have yet. */
  isNew: boolean;
  /** By field name. */
  values: Record<string, string>;
}

/** Text that the user has typed into a note and not yet submitted or signed, by encounter ID. */
export const noteDraftsSlice = createSlice({
  name: 'noteDrafts',
  initialState: (): Record<string, NoteDraft> => ({}),
  reducers: {
    saveNoteDraft(state, { payload: draft }: PayloadAction<NoteDraft>) {
      state[draft.encounterId] = draft;
    },
    removeNoteDraft(state, { payload: encounterId }: PayloadAction<string>) {
      delete state[encounterId];
    },
  },
  selectors: {
    selectNoteDraft: (state, encounterId: string) => state[encounterId],
    /** The draft of a note that is not on the chart yet. A failed submission can have put it there. */
    selectNewNoteDraft: (state, { patient, encounters }: Chart) =>
      Object.values(state).find(
        ({ isNew, patientId, encounterId }) =>
          isNew && patientId === patient.id && !encounters.some(({ id }) => id === encounterId),
      ),
  },
});

export const { saveNoteDraft, removeNoteDraft } = noteDraftsSlice.actions;
export const { selectNoteDraft, selectNewNoteDraft } = noteDraftsSlice.selectors;
