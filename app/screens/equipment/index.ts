import type { AppFeature } from '@/app/appFeature';
import { restrictToAdmins } from '@/app/components/restrictToAdmins';
import type { EquipmentItem } from '@/src/services/api/generated';
import { OwnEquipmentRow } from './components/OwnEquipmentRow';
import { EquipmentFormScreen } from './EquipmentFormScreen';
import { EquipmentItemScreen } from './EquipmentItemScreen';
import { EquipmentListScreen } from './EquipmentListScreen';
import { OwnEquipmentScreen } from './OwnEquipmentScreen';

export type EquipmentParamList = {
  EquipmentList: undefined;
  EquipmentItem: { itemId: string; listedItem?: EquipmentItem };
  EquipmentForm: { item?: EquipmentItem };
  OwnEquipment: undefined;
};

export const equipmentFeature: AppFeature = {
  screens: {
    EquipmentList: { component: EquipmentListScreen, path: 'equipment' },
    EquipmentItem: { component: EquipmentItemScreen, path: 'equipment/:itemId' },
    EquipmentForm: { component: restrictToAdmins(EquipmentFormScreen, 'equipment.title') },
    OwnEquipment: { component: OwnEquipmentScreen },
  },
  managementTools: [
    {
      order: 60,
      labelKey: 'equipment.title',
      icon: 'cube',
      color: 'steel',
      onPress: (navigation) => navigation.navigate('EquipmentList'),
    },
  ],
  meRows: [{ order: 30, Component: OwnEquipmentRow }],
};
