import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  casing: 'snake_case',
  schema: './src/shared/services/database/schema/index.ts',
  out: './src/shared/services/database/migrations',
});
