import { millisecondsInDay } from 'date-fns/constants';

import type { Schemas } from '../api/DevApi';
import { DevServer, unlimitedRates, type DevServerOptions } from '../runner/DevServer';
import { pendingInvitee } from '../testLogins';
import { birthday } from './conversations/birthday';
import { cousins } from './conversations/cousins';
import { familyNews } from './conversations/familyNews';
import { lakeTrip } from './conversations/lakeTrip';
import { sundayFamily } from './conversations/sundayFamily';
import { people, type PersonKey } from './family';
import { FamilySeeder } from './FamilySeeder';
import type { GroupScript } from './script';
import { Timeline } from './Timeline';

export type { PersonKey } from './family';
export { getSeedAssetPath } from './FamilySeeder';

export type FamilySessions = Record<PersonKey, Schemas['Session']>;

const historyDays = 36;
const secondsBetweenLines = 70;
const personKeys = Object.keys(people) as PersonKey[];

function scheduleGroup(timeline: Timeline, seeder: FamilySeeder, script: GroupScript): void {
  timeline.addEvent({ daysAgo: 34, time: '18:00' }, () => seeder.addGroup(script));
  for (const exchange of script.exchanges) {
    const messages: Schemas['Message'][] = [];
    exchange.lines.forEach((line, index) => {
      const sendLine = async (): Promise<number> =>
        messages.push(await seeder.sendLine(script, line, messages));
      timeline.addEvent(exchange, sendLine, index * secondsBetweenLines);
    });
  }
}

function scheduleAccounts(timeline: Timeline, seeder: FamilySeeder): void {
  for (const key of personKeys) {
    timeline.addEvent({ daysAgo: 35, time: '17:00' }, () => seeder.addPerson(key));
    if (key !== 'victor') timeline.addEvent({ minutesAgo: 150 }, () => seeder.readAllGroups(key));
  }
  timeline.addEvent({ daysAgo: 21, time: '10:00' }, () =>
    seeder.people.victor.http.delete(`/groups/${seeder.getGroup(cousins).id}/membership`),
  );
  timeline.addEvent({ daysAgo: 1, time: '9:00' }, () =>
    seeder.people.carmen.http.patch('/me', { emailReminders: true }),
  );
  timeline.addEvent({ daysAgo: 15, time: '9:00' }, () => {
    const { elena, victor } = seeder.people;
    return elena.http.patch(`/admin/users/${victor.id}`, { status: 'deactivated' });
  });
  timeline.addEvent({ daysAgo: 1, time: '16:20' }, () =>
    seeder.addDevice('elena', { platform: 'ios', label: 'iPad Air' }, 'paris'),
  );
  timeline.addEvent({ daysAgo: 1, time: '16:40' }, () =>
    seeder.people.elena.createInvitation(pendingInvitee.displayName, pendingInvitee.contact, {
      groupIds: [sundayFamily, cousins].map(script => seeder.getGroup(script).id),
    }),
  );
  // Far from Theo's other device, so the server flags it as Unusual.
  timeline.addEvent({ minutesAgo: 12 }, () =>
    seeder.addDevice('theo', { platform: 'android', label: 'Pixel 9' }, 'lisbon'),
  );
}

/** Fills an empty database through the API of a server whose clock starts weeks ago. */
export async function seedFamily(options: DevServerOptions): Promise<FamilySessions> {
  const server = new DevServer({ ...options, environment: unlimitedRates });
  const seeder = new FamilySeeder(server);
  const timeline = new Timeline();
  scheduleAccounts(timeline, seeder);
  for (const script of [sundayFamily, cousins, birthday, familyNews, lakeTrip]) {
    scheduleGroup(timeline, seeder, script);
  }

  try {
    await server.start(historyDays);
    await timeline.runEvents(server, historyDays * millisecondsInDay);
  } finally {
    await server.stop();
  }
  const sessions = personKeys.map(key => [key, seeder.people[key].session]);
  return Object.fromEntries(sessions) as FamilySessions;
}
