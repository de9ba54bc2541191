import type { ServerModule } from '../serverModule.js';
import { assetRoutes } from './assetRoutes.js';
import { pageRoutes } from './pageRoutes.js';

export const publicSiteModule: ServerModule = { routes: [...pageRoutes, ...assetRoutes] };
