import { createSlice, type PayloadAction, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { DraftStorage } from '@/lib/drafts/draftStorage';
import type { NoteDraft } from '@/lib/drafts/noteDraft';

/**
 * The drafts on this device, by encounter ID. redux-persist leaves this slice out, because it cannot tell a
 * caller whether a write succeeded. `storeNoteDraft` writes it.
 */
export const noteDraftsSlice = createSlice({
  name: 'noteDrafts',
  initialState: (): Record<string, NoteDraft> => ({}),
  reducers: {
    setNoteDraft(state, { payload: draft }: PayloadAction<NoteDraft>) {
      state[draft.encounterId] = draft;
    },
    removeNoteDraft(state, { payload: encounterId }: PayloadAction<string>) {
      delete state[encounterId];
    },
  },
  selectors: {
    selectNoteDraft: (state, encounterId: string) => state[encounterId],
    selectNoteDrafts: (state) => Object.values(state),
  },
});

export const { setNoteDraft } = noteDraftsSlice.actions;
export const { selectNoteDraft, selectNoteDrafts } = noteDraftsSlice.selectors;

type DraftThunk = ThunkAction<Promise<void>, unknown, DraftStorage, UnknownAction>;

/** Resolves once `draft` is on the device. Rejects with `StorageError`, and the draft then stays in memory. */
export function storeNoteDraft(draft: NoteDraft): DraftThunk {
  return (dispatch, _getState, draftStorage) => {
    dispatch(setNoteDraft(draft));
    return draftStorage.saveDraft(draft);
  };
}

export function deleteNoteDraft(encounterId: string): DraftThunk {
  return (dispatch, _getState, draftStorage) => {
    dispatch(noteDraftsSlice.actions.removeNoteDraft(encounterId));
    return draftStorage.deleteDraft(encounterId);
  };
}
