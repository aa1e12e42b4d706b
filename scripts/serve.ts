import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface Site {
  url: string;
  close: () => void;
}

/** Serves a web build on a free loopback port. `/blank` is an empty page of the same origin. */
export async function serve(directory: string): Promise<Site> {
  const files = sirv(directory, { dev: true, single: true });
  const server = createServer((request, response) =>
    request.url === '/blank'
      ? response.writeHead(200, { 'content-type': 'text/html' }).end()
      : files(request, response),
  );
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
