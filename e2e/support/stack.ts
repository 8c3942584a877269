import { createManageCommand } from '../../scripts/stack/commands';
import { createIsolatedStackConfig } from '../../scripts/stack/config';
import { queryDatabase } from '../../scripts/stack/database';
import { runCommand } from '../../scripts/stack/processes';

export const stackConfig = createIsolatedStackConfig('e2e', 1);

export function queryServerDatabase(sql: string, parameters: unknown[] = []) {
  return queryDatabase(stackConfig.databaseUrl, sql, parameters);
}

export function runManageCommand(name: string, ...args: string[]) {
  return runCommand(createManageCommand(stackConfig, name, ...args));
}
