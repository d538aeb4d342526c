import type { Schemas } from '../api/DevApi';
import type { PersonKey } from './family';

export interface LineDetails {
  /** A file name in `assets`. The line's text is its caption. */
  file?: string;
  /** Makes the file view-once, and lists the recipients who have opened it. */
  openedOnceBy?: PersonKey[];
  /** The index of an earlier line of the same exchange. */
  replyToIndex?: number;
  reactions?: Partial<Record<Schemas['Emoji'], PersonKey[]>>;
  editedText?: string;
  deletedBy?: PersonKey;
}

export type Line = [sender: PersonKey, text: string, details?: LineDetails];

/** A local time on an earlier day, or an offset for today's messages. */
export type PastTime = { daysAgo: number; time: `${number}:${number}` } | { minutesAgo: number };

/** Consecutive messages, about a minute apart. */
export type Exchange = PastTime & { lines: Line[] };

export interface GroupScript {
  settings: Omit<Schemas['NewGroup'], 'memberIds'>;
  /** Members other than Elena, who creates every group. */
  members: Partial<Record<PersonKey, Schemas['MemberPermissions']>>;
  mutedBy?: PersonKey[];
  exchanges: Exchange[];
}
