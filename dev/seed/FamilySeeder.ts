import type { Schemas } from '../api/DevApi';
import { Person } from '../api/Person';
import { resolveProjectPath } from '../paths';
import type { DevServer } from '../runner/DevServer';
import { cities, getSeedPerson, type PersonKey } from './family';
import type { GroupScript, Line } from './script';

type Message = Schemas['Message'];

export function getSeedAssetPath(fileName: string): string {
  return resolveProjectPath('dev/seed/assets', fileName);
}

function listEntries<Key extends string, Value>(
  record: Partial<Record<Key, Value>>,
): [Key, Value][] {
  return Object.entries(record) as [Key, Value][];
}

/** Performs the family's actions through the API. */
export class FamilySeeder {
  readonly people = {} as Record<PersonKey, Person>;
  private readonly groups = new Map<GroupScript, Schemas['AdminGroup']>();

  constructor(private readonly server: DevServer) {}

  async addPerson(key: PersonKey): Promise<void> {
    const { displayName, contact, device, city } = getSeedPerson(key);
    const invitationCode =
      key === 'elena'
        ? await this.server.inviteAsOperator(displayName, contact, 'admin')
        : (await this.people.elena.createInvitation(displayName, contact)).code;
    this.people[key] = await Person.signIn(this.server, contact, { invitationCode, device });
    if (city) await this.people[key].shareLocation(cities[city]);
  }

  async addDevice(
    key: PersonKey,
    device: Schemas['NewDevice'],
    city: keyof typeof cities,
  ): Promise<void> {
    const person = await Person.signIn(this.server, this.people[key].contact, { device });
    await person.shareLocation(cities[city]);
  }

  async addGroup(script: GroupScript): Promise<void> {
    const { elena } = this.people;
    const group = await elena.createGroup(script.settings.name, [], script.settings);
    this.groups.set(script, group);
    for (const [key, permissions] of listEntries(script.members)) {
      await elena.putMember(group, this.people[key], permissions);
    }
    for (const key of script.mutedBy ?? []) {
      await this.people[key].updateMembership(group, { mute: 'always' });
    }
  }

  getGroup(script: GroupScript): Schemas['AdminGroup'] {
    const group = this.groups.get(script);
    if (!group) throw new Error(`The group ${script.settings.name} does not exist yet`);
    return group;
  }

  /** `earlierMessages` are the messages of the same exchange. */
  async sendLine(script: GroupScript, line: Line, earlierMessages: Message[]): Promise<Message> {
    const [senderKey, text, { file, openedOnceBy, replyToIndex = -1 } = {}] = line;
    const sender = this.people[senderKey];
    const group = this.getGroup(script);
    const replyToId = earlierMessages[replyToIndex]?.id;
    const message = file
      ? await sender.sendFile(group, getSeedAssetPath(file), {
          text: text || null,
          replyToId,
          viewOnce: openedOnceBy !== undefined,
          thumbnailPath: file.endsWith('.mp4')
            ? getSeedAssetPath(file.replace('.mp4', '.jpg'))
            : undefined,
        })
      : await sender.sendText(group, text, { replyToId });
    await sender.updateMembership(group, { lastReadMessageId: message.id });
    await this.applyDetails(message, line);
    return message;
  }

  /** Marks the messages so far as read by `key`. */
  async readAllGroups(key: PersonKey): Promise<void> {
    const person = this.people[key];
    const { data } = await person.http.get<Schemas['GroupList']>('/groups');
    for (const group of data.groups) {
      await person.updateMembership(group, { lastReadMessageId: group.lastMessage?.id });
    }
  }

  private async applyDetails(message: Message, [senderKey, , details = {}]: Line): Promise<void> {
    const { reactions = {}, openedOnceBy = [], editedText, deletedBy } = details;
    const messagePath = `/messages/${message.id}`;
    for (const [emoji, keys] of listEntries<Schemas['Emoji'], PersonKey[]>(reactions)) {
      for (const key of keys) await this.people[key].setReaction(message, emoji);
    }
    for (const key of openedOnceBy) await this.people[key].openViewOnce(message);
    if (editedText) await this.people[senderKey].http.patch(messagePath, { text: editedText });
    if (deletedBy) await this.people[deletedBy].http.delete(messagePath);
  }
}
