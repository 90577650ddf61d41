/** The signed-in user. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@halaqa/contract';

export const profileSlice = createSlice({
  name: 'profile',
  // An account's store is always created with its user preloaded.
  initialState: {} as { user: User },
  reducers: {
    userChanged(state, action: PayloadAction<User>) {
      state.user = action.payload;
    },
  },
  selectors: { selectUser: state => state.user },
});

export const { userChanged } = profileSlice.actions;
export const { selectUser } = profileSlice.selectors;
