import { existsSync } from 'node:fs';

import { resolveProjectPath } from '../paths';

const environmentFile = resolveProjectPath('.env');
if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

const { env } = process;

/** `.env.example` documents each variable. */
export const settings = {
  databaseUrl: env.DATABASE_URL,
  apiPort: Number(env.API_PORT || 8080),
  metroPort: Number(env.METRO_PORT || 8081),
  previewPort: Number(env.PREVIEW_PORT || 8082),
  dataDirectory: resolveProjectPath(env.DEV_DIRECTORY || '.dev'),
  chromiumPath: env.CHROMIUM_PATH,
};
