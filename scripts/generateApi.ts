// Writes openapi.yaml and the app's API types. With --check, fails if either file is stale.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { getServerExecutable, MOBILE_DIRECTORY, SERVER_DIRECTORY } from './lib/paths';

const SCHEMA_PATH = path.join(SERVER_DIRECTORY, 'openapi.yaml');
const TYPES_PATH = path.join(MOBILE_DIRECTORY, 'src/shared/services/api/schema.generated.ts');
const TYPES_HEADER = '// Generated from openapi.yaml by `npm run generate:api`. Do not edit.\n\n';

function generateSchema(): string {
  return execFileSync(
    getServerExecutable('python'),
    ['manage.py', 'spectacular', '--settings', 'dev.settings', '--validate', '--fail-on-warn'],
    { cwd: SERVER_DIRECTORY, encoding: 'utf8', maxBuffer: Infinity },
  );
}

async function generateTypes(schema: string): Promise<string> {
  const { default: openapiTypescript, astToString } = await import('openapi-typescript');
  return TYPES_HEADER + astToString(await openapiTypescript(schema, { defaultNonNullable: false }));
}

function checkFile(filePath: string, expectedContent: string): void {
  if (readFileSync(filePath, 'utf8') !== expectedContent) {
    console.error(`${filePath} is stale. Run \`npm run generate:api\`.`);
    process.exitCode = 1;
  }
}

function writeFile(filePath: string, content: string): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  const handleFile = values.check ? checkFile : writeFile;
  const schema = generateSchema();
  handleFile(SCHEMA_PATH, schema);
  handleFile(TYPES_PATH, await generateTypes(schema));
}

void main();
