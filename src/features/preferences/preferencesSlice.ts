import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ColorScheme } from '@/src/hooks/useTheme';
import type { LanguagePreference } from '@/src/i18n';

/** Settings of the phone rather than of a user. They outlast a sign-out. */
export interface PreferencesState {
  language: LanguagePreference;
  appearance: ColorScheme | 'system';
}

const initialState: PreferencesState = { language: 'system', appearance: 'system' };

export const {
  reducer: preferencesReducer,
  actions: { preferencesChanged },
} = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, { payload }: PayloadAction<Partial<PreferencesState>>) {
      Object.assign(state, payload);
    },
  },
});
