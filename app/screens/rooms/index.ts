import type { AppFeature } from '@/app/appFeature';
import { restrictToAdmins } from '@/app/components/restrictToAdmins';
import { isAdmin } from '@/src/features/orgs/currentOrg';
import type { Room } from '@/src/services/api/generated';
import { RoomFormScreen } from './RoomFormScreen';
import { RoomsScreen } from './RoomsScreen';

export type RoomsParamList = { Rooms: undefined; RoomForm: { room?: Room } };

export const roomsFeature: AppFeature = {
  screens: {
    Rooms: { component: restrictToAdmins(RoomsScreen, 'rooms.title'), path: 'rooms' },
    RoomForm: { component: restrictToAdmins(RoomFormScreen, 'rooms.title') },
  },
  managementTools: [
    {
      order: 40,
      labelKey: 'rooms.title',
      icon: 'easel',
      color: 'indigo',
      isVisible: isAdmin,
      onPress: (navigation) => navigation.navigate('Rooms'),
    },
    {
      order: 45,
      labelKey: 'rooms.book',
      icon: 'easel',
      color: 'indigo',
      isVisible: (org) => !isAdmin(org),
      onPress: (navigation) => navigation.navigate('Schedule', { showsRooms: true }),
    },
  ],
};
