/** Writes server/openapi.json, and the app's API types and input limits from it. */
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { PYTHON_ENVIRONMENT, PYTHON_PATH } from './paths';

const DOCUMENT_PATH = 'server/openapi.json';

const documentText = execFileSync(PYTHON_PATH, ['-m', 'dewbook.openapi'], {
  env: PYTHON_ENVIRONMENT,
  encoding: 'utf8',
});
writeFileSync(DOCUMENT_PATH, documentText);
execFileSync('openapi-typescript', [
  DOCUMENT_PATH,
  '--default-non-nullable=false',
  '--output=src/api/schema.generated.ts',
]);

const limits: Record<string, number | string> = JSON.parse(documentText)['x-limits'];
const declarations = Object.entries(limits).map(
  ([name, value]) => `export const ${name} = ${JSON.stringify(value)};\n`,
);
writeFileSync(
  'src/domain/limits.generated.ts',
  `// Generated from ${DOCUMENT_PATH} by \`npm run generate:api\`.\n${declarations.join('')}`,
);
