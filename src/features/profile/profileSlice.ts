import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api, type User } from '@/src/services/api/generated';

export interface ProfileState {
  user: User | null;
}

const initialState: ProfileState = { user: null };

export const {
  reducer: profileReducer,
  actions: { profileReceived },
} = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    profileReceived(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(api.endpoints.getProfile.matchFulfilled, (state, { payload }) => {
      state.user = payload;
    });
  },
});
