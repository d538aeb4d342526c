import { normalizeInput } from '@shared/forms';

/** Scheme, host with port, and path. A user name is refused, since it can imitate a host. */
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?((?:[a-z\d-]+(?:\.[a-z\d-]+)*|\[[a-f\d:]+\])(?::\d{1,5})?)(\/[\w./~%-]*)?$/i;

export type ParsedServerAddress = { serverUrl: string } | { problem: 'invalid' | 'insecure' };

/** Returns a URL without a trailing slash. An address without a scheme uses HTTPS. */
export function parseServerAddress(
  text: string,
  allowsInsecureServer: boolean,
): ParsedServerAddress {
  const [, scheme = 'https', host, path = ''] = ADDRESS_PATTERN.exec(normalizeInput(text)) ?? [];
  if (!host) return { problem: 'invalid' };
  if (scheme.toLowerCase() === 'http' && !allowsInsecureServer) return { problem: 'insecure' };
  return { serverUrl: `${scheme}://${host}`.toLowerCase() + path.replace(/\/+$/, '') };
}
