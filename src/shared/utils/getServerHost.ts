/** Returns the host and port of an HTTP or HTTPS `serverUrl`. */
export function getServerHost(serverUrl: string): string {
  return serverUrl.split('/')[2] ?? '';
}
