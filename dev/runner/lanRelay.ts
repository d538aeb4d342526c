import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { once } from 'node:events';
import type { IncomingMessage, Server } from 'node:http';
import type { Socket } from 'node:net';
import { networkInterfaces } from 'node:os';

/** The first segment must be plain letters, so that no escape can spell /dev. */
const PRODUCT_PATH = /^\/(?!dev(\/|$))[a-z]+(\/[\w-]+)*(\?|$)/;

function isProductRequest(request: IncomingMessage): boolean {
  return PRODUCT_PATH.test(request.url ?? '');
}

export function listLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap(addresses => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

/**
 * Forwards the product's API and socket to `apiUrl`, for an iPhone, which has no port forwarding.
 * The routes under /dev stay on loopback, because the inbox shows everyone's sign-in codes.
 */
export async function startLanRelay(host: string, port: number, apiUrl: string): Promise<Server> {
  const proxy = createProxyMiddleware({ target: apiUrl });
  const server = express()
    .use((request, response, next) =>
      isProductRequest(request) ? proxy(request, response, next) : next(),
    )
    .listen(port, host);
  server.on('upgrade', (request, socket, head) => {
    if (isProductRequest(request)) proxy.upgrade(request, socket as Socket, head);
    else socket.destroy();
  });
  await once(server, 'listening');
  return server;
}
