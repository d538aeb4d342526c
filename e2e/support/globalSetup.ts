import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createHttpClient } from '../../dev/api/DevApi';
import { buildBundle } from '../../dev/preview-server/metro';
import { compileStylesheet } from '../../dev/preview-server/stylesheet';
import { resolveDatabaseUrl } from '../../dev/runner/database';
import { buildServerBinaries } from '../../dev/runner/go';
import { deleteSeedTemplate } from './seedTemplate';
import { binaryDirectory, createStorageName } from './serverStorage';

const builders = { 'app.js': buildBundle, 'app.css': compileStylesheet };

/** With PREVIEW_URL, copies the files of that running preview, which rebuilds incrementally. */
async function buildPreview(outputDirectory: string): Promise<void> {
  const { PREVIEW_URL } = process.env;
  for (const [fileName, buildFile] of Object.entries(builders)) {
    const content = PREVIEW_URL
      ? (await createHttpClient(PREVIEW_URL).get(`/preview/${fileName}`)).data
      : await buildFile();
    await writeFile(path.join(outputDirectory, fileName), content);
  }
}

/** Builds the server and the preview once. Workers read the E2E_ variables. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  process.env.E2E_DATABASE_URL = await resolveDatabaseUrl();
  const directory = await mkdtemp(path.join(tmpdir(), 'porchlight-e2e-'));
  process.env.E2E_PREVIEW_DIRECTORY = directory;
  // A template named by SEED_TEMPLATE is kept for later runs.
  const seedName = process.env.SEED_TEMPLATE ?? createStorageName();
  process.env.E2E_SEED_NAME = seedName;
  await Promise.all([buildServerBinaries(binaryDirectory), buildPreview(directory)]);
  return async () => {
    if (!process.env.SEED_TEMPLATE) await deleteSeedTemplate(seedName);
    await rm(directory, { recursive: true, force: true });
  };
}
