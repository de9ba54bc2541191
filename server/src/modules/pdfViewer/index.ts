import type { ServerModule } from '../serverModule.js';
import { pdfViewerRoutes } from './routes.js';

export const pdfViewerModule: ServerModule = { routes: pdfViewerRoutes };
