import { accountModule } from './account/index.js';
import { authModule } from './auth/index.js';
import { chatModule } from './chat/index.js';
import { devicesModule } from './devices/index.js';
import { mediaModule } from './media/index.js';
import { membersModule } from './members/index.js';
import { notificationsModule } from './notifications/index.js';
import { orgsModule } from './orgs/index.js';
import type { ServerModule } from './serverModule.js';
import { systemModule } from './system/index.js';
import { usersModule } from './users/index.js';

export const serverModules: ServerModule[] = [
  accountModule,
  authModule,
  chatModule,
  devicesModule,
  mediaModule,
  membersModule,
  notificationsModule,
  orgsModule,
  systemModule,
  usersModule,
];
