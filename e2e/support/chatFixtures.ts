import type { Page } from '@playwright/test';

import type { Schemas } from '../../dev/api/DevApi';
import type { Person } from '../../dev/api/Person';
import { type AdminPanel, openAdminPanel } from './admin';
import { openChat } from './chat';
import { type Fixtures, test } from './fixtures';

interface ChatFixtures {
  theo: Person;
  /** "Sunday Family", whose members are `admin` and `theo`. */
  group: Schemas['AdminGroup'];
  /** Opens the app as `person`, then the chat of `group`. */
  openGroupChat: Fixtures['openApp'];
  /** Opens the app as `admin`, then a panel of the Admin tab. */
  openAdminPage: (panel: AdminPanel) => Promise<Page>;
}

export const chatTest = test.extend<ChatFixtures>({
  theo: async ({ createPerson }, use) => use(await createPerson('Theo')),
  group: async ({ admin, theo }, use) => use(await admin.createGroup('Sunday Family', [theo])),
  openGroupChat: async ({ group, openApp }, use) => {
    await use(async (person, options): Promise<Page> => {
      const page = await openApp(person, options);
      await openChat(page, group.name);
      return page;
    });
  },

  openAdminPage: async ({ admin, openApp }, use) => {
    await use(async panel => {
      const page = await openApp(admin);
      await openAdminPanel(page, panel);
      return page;
    });
  },
});
