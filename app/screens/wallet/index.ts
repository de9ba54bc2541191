import type { AppFeature } from '@/app/appFeature';
import type { ApprovalRequest } from '@/src/services/api/generated';
import { CashFlowScreen } from './CashFlowScreen';
import { CollectionScreen } from './CollectionScreen';
import { CollectScreen } from './CollectScreen';
import { LedgerEntryScreen } from './LedgerEntryScreen';
import { PayScreen } from './PayScreen';
import { WalletScreen } from './WalletScreen';

export type WalletParamList = {
  Wallet: undefined;
  CashFlow: undefined;
  LedgerEntry: { entryId: string };
  /** `request` is an approved request to pay. It sets the payee and prefills the other fields. */
  Pay: { request: ApprovalRequest } | undefined;
  Collect: undefined;
  Collection: { collectionId: string };
};

export const walletFeature: AppFeature = {
  screens: {
    Wallet: { component: WalletScreen, path: 'wallet' },
    CashFlow: { component: CashFlowScreen },
    LedgerEntry: { component: LedgerEntryScreen, path: 'ledger-entries/:entryId' },
    Pay: { component: PayScreen },
    Collect: { component: CollectScreen },
    Collection: { component: CollectionScreen },
  },
  meShortcuts: [
    {
      order: 10,
      labelKey: 'wallet.title',
      icon: 'wallet',
      color: 'amber',
      onPress: (navigation) => navigation.navigate('Wallet'),
    },
  ],
};
