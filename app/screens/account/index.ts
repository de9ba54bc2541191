import type { AppFeature } from '@/app/appFeature';
import { SignOutRow } from './components/SignOutRow';
import { EditProfileScreen } from './EditProfileScreen';

export type AccountParamList = { EditProfile: undefined };

export const accountFeature: AppFeature = {
  screens: { EditProfile: { component: EditProfileScreen } },
  meRows: [{ order: 100, Component: SignOutRow }],
};
