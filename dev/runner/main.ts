import { Router } from 'express';
import { spawn } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { projectRoot, resolveProjectPath } from '../paths';
import { createBundleMiddleware } from '../preview-server/metro';
import { startPreviewServer } from '../preview-server/server';
import { compileStylesheet } from '../preview-server/stylesheet';
import { pendingInvitee, testLogins } from '../testLogins';
import { createDatabaseIfMissing, dropDatabase, resolveDatabaseUrl } from './database';
import { DevServer } from './DevServer';
import { buildServerBinaries } from './go';
import { listLanAddresses, startLanRelay } from './lanRelay';
import { requireFreePort } from './ports';
import { exitWithError, stopWithThisProcess } from './processes';
import { findInvitationCode, seedOnce } from './seedOnce';
import { settings } from './settings';

function startPhoneMetro(): void {
  const cliPath = resolveProjectPath('node_modules/react-native/cli.js');
  const flags = ['--port', String(settings.metroPort), '--no-interactive'];
  const child = spawn(process.execPath, [cliPath, 'start', ...flags], {
    cwd: projectRoot,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  stopWithThisProcess(child);
}

async function startPreview(server: DevServer): Promise<string> {
  const serveBuild = Router()
    .get('/preview/app.css', async (_request, response) => {
      response.type('css').send(await compileStylesheet());
    })
    .get('/preview/invitation', async (_request, response) => {
      response.json({ code: await findInvitationCode(server.options.databaseUrl) });
    })
    .use(await createBundleMiddleware());
  const port = settings.previewPort;
  return (await startPreviewServer({ port, apiUrl: server.url, serveBuild })).url;
}

function printRows(rows: (string[] | false)[]): void {
  for (const [label = '', value] of rows.filter(row => row !== false)) {
    console.log(`  ${label.padEnd(16)}${value}`);
  }
  console.log();
}

async function startDevelopment(): Promise<void> {
  const { values: flags } = parseArgs({
    options: {
      'no-phone': { type: 'boolean' },
      lan: { type: 'boolean' },
      reset: { type: 'boolean' },
    },
  });
  const servesPhone = !flags['no-phone'];
  await requireFreePort(settings.apiPort, 'API_PORT');
  await requireFreePort(settings.previewPort, 'PREVIEW_PORT');
  if (servesPhone) await requireFreePort(settings.metroPort, 'METRO_PORT');

  const options = {
    databaseUrl: await resolveDatabaseUrl(),
    binaryDirectory: path.join(settings.dataDirectory, 'bin'),
    mediaDirectory: path.join(settings.dataDirectory, 'media'),
    port: settings.apiPort,
  };
  if (flags.reset) {
    await dropDatabase(options.databaseUrl);
    await rm(options.mediaDirectory, { recursive: true, force: true });
  }
  await createDatabaseIfMissing(options.databaseUrl);

  console.log('Building the server…');
  await buildServerBinaries(options.binaryDirectory);
  if (servesPhone) startPhoneMetro();
  await seedOnce(options);
  const server = new DevServer({ ...options, onOutput: text => process.stdout.write(text) });
  await server.start();
  const lanAddresses = flags.lan ? listLanAddresses() : [];
  for (const address of lanAddresses) await startLanRelay(address, settings.apiPort, server.url);

  const previewUrl = await startPreview(server);
  console.log('Bundling the app. The first run takes a minute or two…');
  await (await fetch(`${previewUrl}/preview/app.js`)).arrayBuffer();

  const invitationCode = await findInvitationCode(options.databaseUrl);
  console.log('\nPorchlight is running. Sign-in codes print here. Ctrl-C stops everything.\n');
  printRows([
    ['Preview', previewUrl],
    ['Server', server.url],
    ...lanAddresses.map(address => ['Server (LAN)', `http://${address}:${settings.apiPort}`]),
    servesPhone && ['Metro (phone)', `http://localhost:${settings.metroPort}`],
  ]);
  printRows([
    ...Object.entries(testLogins).map(([key, { displayName, contact }]) => [
      displayName,
      `${previewUrl}/?login=${key}  (${contact})`,
    ]),
    invitationCode !== null && [
      pendingInvitee.displayName,
      `invite code ${invitationCode}  (${pendingInvitee.contact})`,
    ],
  ]);
}

// Exiting runs the handlers of `stopWithThisProcess`.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

startDevelopment().catch(exitWithError);
