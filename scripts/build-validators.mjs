// Compiles the API's JSON response schemas into validator functions, keyed by path.

import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import Ajv from 'ajv/dist/2020.js';
import generateStandaloneCode from 'ajv/dist/standalone/index.js';

const OUTPUT_DIRECTORY = 'services/api/build';
const DATE_PATTERN = String.raw`\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])`;
const TIME_PATTERN = String.raw`([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d+)?Z`;

// An installed app must accept the fields that a later server adds.
const openApiDocument = JSON.parse(readFileSync('server/openapi.json', 'utf8'), (key, value) =>
  key === 'additionalProperties' && value === false ? undefined : value,
);

const ajv = new Ajv({
  strict: false,
  messages: false,
  code: { source: true },
  formats: {
    date: new RegExp(`^${DATE_PATTERN}$`),
    'date-time': new RegExp(`^${DATE_PATTERN}T${TIME_PATTERN}$`),
    url: /^https?:\/\//i,
  },
});

const schemaIdsByPath = {};
for (const [path, { get: operation }] of Object.entries(openApiDocument.paths)) {
  const schema = operation.responses[200].content['application/json']?.schema;
  if (schema) {
    schemaIdsByPath[path] = encodeURIComponent(path);
    ajv.addSchema({ ...schema, components: openApiDocument.components }, schemaIdsByPath[path]);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/validators.js`, generateStandaloneCode(ajv, schemaIdsByPath));
