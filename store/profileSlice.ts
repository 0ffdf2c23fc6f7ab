import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '@/lib/api/types';

/** The signed-in user, persisted so that the app opens without a network. */
export const profileSlice = createSlice({
  name: 'profile',
  initialState: (): { user: User | null } => ({ user: null }),
  reducers: {
    setUser(state, action: PayloadAction<User>) {
      state.user = action.payload;
    },
  },
});

export const { setUser } = profileSlice.actions;
