import { writeFile } from 'node:fs/promises';
import { createApp } from '../app';
import { parseConfig } from '../config';
import { closeDependencies, createDependencies } from '../dependencies';
import { createOpenApiDocument } from '../http/openApiDocument';
import { OPENAPI_PATH } from '../paths';

// Routes are only declared here, never called, so nothing connects to these addresses.
const dependencies = createDependencies(
  parseConfig({
    DATABASE_URL: 'postgres://unused.invalid',
    SMTP_URL: 'smtp://unused.invalid',
    PUBLIC_URL: 'https://unused.invalid',
    MAIL_FROM: 'unused@unused.invalid',
    SECRET_KEY: crypto.randomUUID(),
  }),
);
const document = createOpenApiDocument(createApp(dependencies));
await writeFile(OPENAPI_PATH, `${JSON.stringify(document, null, 2)}\n`);
await closeDependencies(dependencies);
