// Writes a migration for changes to the app's Drizzle schema, then collects the statements of all
// migrations in one JSON file, which Metro, Jest and Node can all import. Arguments go to drizzle-kit.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { MOBILE_DIRECTORY } from './lib/paths';

const MIGRATIONS_DIRECTORY = path.join(MOBILE_DIRECTORY, 'src/shared/services/database/migrations');

function readStatements(fileName: string): string[] {
  const sql = readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
  return sql.split('--> statement-breakpoint').map((statement) => statement.trim());
}

execFileSync('drizzle-kit', ['generate', ...process.argv.slice(2)], {
  cwd: MOBILE_DIRECTORY,
  stdio: 'inherit',
});

const fileNames = readdirSync(MIGRATIONS_DIRECTORY).filter((name) => name.endsWith('.sql'));
writeFileSync(
  path.join(MIGRATIONS_DIRECTORY, 'statements.generated.json'),
  `${JSON.stringify(fileNames.sort().map(readStatements), null, 2)}\n`,
);
