import type { AppFeature } from '@/app/appFeature';
import { AccountScreen } from './AccountScreen';
import { ChangeIdentifierScreen } from './ChangeIdentifierScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';

export type AccountParamList = {
  Account: undefined;
  EditProfile: undefined;
  ChangeIdentifier: { method: 'email' | 'phone' };
  DeleteAccount: undefined;
};

export const accountFeature: AppFeature = {
  screens: {
    Account: { component: AccountScreen },
    EditProfile: { component: EditProfileScreen },
    ChangeIdentifier: { component: ChangeIdentifierScreen },
    DeleteAccount: { component: DeleteAccountScreen },
  },
};
