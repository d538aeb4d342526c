import { createInvitationCodeSchema } from '@shared/forms';

import { parseServerAddress } from './serverAddress';

/** The query ends before any punctuation of the sentence around the link. */
const LINK_PATTERN = /porchlight:\/\/join\/?\?([^\s#]*\w)?/i;

export interface InvitationLink {
  code: string;
  serverUrl: string;
}

export type ParsedInvitationLink = { link: InvitationLink } | { problem: 'invalid' | 'insecure' };

function parseQuery(query: string): URLSearchParams | null {
  try {
    return new URLSearchParams(query);
  } catch {
    // React Native's URLSearchParams throws on a truncated percent escape.
    return null;
  }
}

/** Reads the first `porchlight://join` link in `text`. Returns null when there is none. */
export function parseInvitationLink(
  text: string,
  allowsInsecureServer: boolean,
): ParsedInvitationLink | null {
  const match = LINK_PATTERN.exec(text);
  if (!match) return null;
  const parameters = parseQuery(match[1] ?? '');
  const code = createInvitationCodeSchema().safeParse(parameters?.get('code')).data;
  const server = parameters?.get('server');
  if (!code || !server) return { problem: 'invalid' };
  const address = parseServerAddress(server, allowsInsecureServer);
  return 'problem' in address ? address : { link: { code, serverUrl: address.serverUrl } };
}
