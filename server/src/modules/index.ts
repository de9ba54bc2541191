import { authModule } from './auth/index.js';
import { chatModule } from './chat/index.js';
import { mediaModule } from './media/index.js';
import { membersModule } from './members/index.js';
import { notificationsModule } from './notifications/index.js';
import { orgsModule } from './orgs/index.js';
import type { ServerModule } from './serverModule.js';
import { systemModule } from './system/index.js';
import { usersModule } from './users/index.js';

export const serverModules: ServerModule[] = [
  authModule,
  chatModule,
  mediaModule,
  membersModule,
  notificationsModule,
  orgsModule,
  systemModule,
  usersModule,
];
