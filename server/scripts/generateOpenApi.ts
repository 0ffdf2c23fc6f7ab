import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openapi';
import { routes, socketPayloadSchemas } from '../src/routes';

const document = createOpenApiDocument(routes, socketPayloadSchemas);
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
