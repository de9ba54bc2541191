import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openApi.js';
import { serverModules } from '../src/modules/index.js';

const document = createOpenApiDocument(serverModules);
await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
