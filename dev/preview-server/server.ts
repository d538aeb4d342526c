import express, { type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';

import { resolveProjectPath } from '../paths';
import { fontDirectories } from './stylesheet';

export interface PreviewServer {
  url: string;
  stop(): void;
}

interface PreviewServerOptions {
  /** 0 selects a free port. */
  port: number;
  apiUrl: string;
  /** Serves `/preview/app.js` and `/preview/app.css`. */
  serveBuild: RequestHandler;
}

/** Serves the preview, and forwards every other request and the socket to `apiUrl`. */
export async function startPreviewServer(options: PreviewServerOptions): Promise<PreviewServer> {
  const proxy = createProxyMiddleware({ target: options.apiUrl });
  const server = express()
    .use(express.static(resolveProjectPath('dev/preview/public')))
    .use('/preview/fonts', ...fontDirectories.map(directory => express.static(directory)))
    .use('/preview/pdfjs', express.static(resolveProjectPath('node_modules/pdfjs-dist')))
    .use(options.serveBuild, proxy)
    .listen(options.port, '127.0.0.1');
  server.on('upgrade', (request, socket, head) => proxy.upgrade(request, socket as Socket, head));
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
