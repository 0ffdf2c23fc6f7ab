import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TemplateEdits } from '@/lib/templates/templateEdits';

/** The form builder's unsaved edits by family ID, persisted so that a restart or a switch of user keeps them. */
export const templateEditsSlice = createSlice({
  name: 'templateEdits',
  initialState: (): Record<string, TemplateEdits> => ({}),
  reducers: {
    setTemplateEdits(state, { payload: edits }: PayloadAction<TemplateEdits>) {
      state[edits.familyId] = edits;
    },
    removeTemplateEdits(state, { payload: familyId }: PayloadAction<string>) {
      delete state[familyId];
    },
  },
  selectors: {
    selectTemplateEdits: (state) => Object.values(state),
  },
});

export const { setTemplateEdits, removeTemplateEdits } = templateEditsSlice.actions;
export const { selectTemplateEdits } = templateEditsSlice.selectors;
