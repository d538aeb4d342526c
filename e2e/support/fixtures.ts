import { expect, test as base, type BrowserContext, type Page } from '@playwright/test';
import express, { Router } from 'express';

import type { Schemas } from '../../dev/api/DevApi';
import { Person } from '../../dev/api/Person';
import { startPreviewServer } from '../../dev/preview-server/server';
import { DevServer } from '../../dev/runner/DevServer';
import type { PersonKey } from '../../dev/seed';
import { testLogins } from '../../dev/testLogins';
import { loadSeedTemplate, type SeedTemplate } from './seedTemplate';
import { createServerOptions, createStorage, deleteStorage } from './serverStorage';

interface OpenAppOptions {
  /** The URL that launches the app. */
  link?: string;
  os?: 'ios';
  /** Runs before the page loads, for `page.route` and `page.clock`. */
  prepare?: (page: Page) => Promise<unknown>;
}

export interface Fixtures {
  /** Starts the test's server with a copy of the seed. Set it with `test.use`. */
  isSeeded: boolean;
  seedTemplate: SeedTemplate | undefined;
  /** The real Go server, with a database and a media directory for this test alone. */
  server: DevServer;
  /** Serves the app, and forwards its requests to `server`. */
  previewUrl: string;
  /** The first administrator, Elena Moreno. */
  admin: Person;
  /** Invites `name` and signs them in. "Ana Sol" gets the contact ana.sol@example.com. */
  createPerson: (name: string, fields?: Partial<Schemas['NewInvitation']>) => Promise<Person>;
  /** The seeded people. Needs `isSeeded`. */
  family: Record<PersonKey, Person>;
  /** Opens the app on a new phone: on the device session of `person`, or signed out. */
  openApp: (person?: Person, options?: OpenAppOptions) => Promise<Page>;
  /** The system bars of each phone, in dp. */
  safeAreaInsets: { top: number; bottom: number };
  /** The system font size, in percent. Chromium applies it only with `isMobile`. */
  textSizePercent: number;
}

/** A `blob:` or `data:` URL has no host. */
function listOtherHosts(urls: string[], serverUrl: string): string[] {
  const hosts = new Set(urls.map(url => new URL(url).host));
  return [...hosts].filter(host => host !== '' && host !== new URL(serverUrl).host);
}

export const test = base.extend<Fixtures>({
  textSizePercent: [100, { option: true }],
  isSeeded: [false, { option: true }],
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  seedTemplate: [
    async ({ isSeeded }, use) => {
      await use(isSeeded ? await loadSeedTemplate(process.env.E2E_SEED_NAME ?? '') : undefined);
    },
    { timeout: 300_000 },
  ],

  server: [
    async ({ seedTemplate }, use, testInfo) => {
      const storage = await createStorage(seedTemplate);
      const server = new DevServer(createServerOptions(storage));
      try {
        await server.start();
        await use(server);
      } finally {
        await server.stop();
        await deleteStorage(storage);
      }
      if (testInfo.errors.length > 0) await testInfo.attach('server.log', { body: server.output });
    },
    { timeout: 180_000 },
  ],

  previewUrl: async ({ server }, use) => {
    const serveBuild = Router().use(
      '/preview',
      express.static(process.env.E2E_PREVIEW_DIRECTORY ?? ''),
    );
    const preview = await startPreviewServer({ port: 0, apiUrl: server.url, serveBuild });
    await use(preview.url);
    preview.stop();
  },

  admin: async ({ server, seedTemplate }, use) => {
    const { displayName, contact } = testLogins.admin;
    if (seedTemplate) return use(new Person(server, seedTemplate.sessions.elena));
    const invitationCode = await server.inviteAsOperator(displayName, contact, 'admin');
    await use(await Person.signIn(server, contact, { invitationCode }));
  },

  createPerson: async ({ server, admin }, use) => {
    await use(async (name, fields) => {
      const localPart = name
        .toLowerCase()
        .match(/[a-z0-9]+/g)
        ?.join('.');
      const { code, contact } = await admin.createInvitation(
        name,
        `${localPart}@example.com`,
        fields,
      );
      return Person.signIn(server, contact, { invitationCode: code });
    });
  },

  family: async ({ server, seedTemplate }, use) => {
    if (!seedTemplate) throw new Error('The family fixture needs test.use({ isSeeded: true })');
    const entries = Object.entries(seedTemplate.sessions);
    const people = entries.map(([key, session]) => [key, new Person(server, session)]);
    await use(Object.fromEntries(people));
  },

  openApp: async ({ browser, previewUrl, safeAreaInsets, textSizePercent }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    const requestedUrls: string[] = [];
    await use(async (person, { prepare, ...parameters } = {}) => {
      const context = await browser.newContext({ baseURL: previewUrl });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      page.on('request', request => requestedUrls.push(request.url()));
      page.on('websocket', socket => requestedUrls.push(socket.url()));
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
      await prepare?.(page);
      await page.goto(`/?${new URLSearchParams(parameters)}`);
      await page.addStyleTag({ content: `html { text-size-adjust: ${textSizePercent}% }` });
      await page.waitForFunction(() => 'startSession' in window);
      if (person) await page.evaluate(session => window.startSession(session), person.session);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    // An uncaught error would crash the app on a phone.
    if (uncaughtErrors[0]) throw uncaughtErrors[0];
    expect(listOtherHosts(requestedUrls, previewUrl), 'hosts other than the server').toEqual([]);
  },
});
