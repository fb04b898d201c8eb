import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { exportedApp } from './exportApp';

function forward(incoming: IncomingMessage, outgoing: ServerResponse, url: string) {
  const headers = { ...incoming.headers, 'accept-encoding': 'identity' };
  const upstream = request(url, { method: incoming.method, headers, agent: false }, (answer) => {
    outgoing.writeHead(answer.statusCode ?? 502, answer.headers);
    answer.pipe(outgoing);
  });
  upstream.on('error', () =>
    outgoing.headersSent ? outgoing.destroy() : outgoing.writeHead(502).end(),
  );
  outgoing.on('close', () => upstream.destroy());
  incoming.pipe(upstream);
}

/** Asks Metro for a production bundle, which has no reloading or overlays to disturb a test. */
const fromMetro =
  (metroUrl: string) => async (incoming: IncomingMessage, outgoing: ServerResponse) => {
    if (!incoming.headers.accept?.includes('text/html')) {
      return forward(incoming, outgoing, metroUrl + incoming.url);
    }
    const html = await (await fetch(metroUrl, { headers: { accept: 'text/html' } })).text();
    outgoing.writeHead(200, { 'content-type': 'text/html' });
    outgoing.end(
      html.replace('dev=true', 'dev=false&minify=false').replace('lazy=true', 'lazy=false'),
    );
  };

/** One origin on loopback: the app at `/`, and the API under `/api`. */
export async function startFrontServer(apiUrl: string) {
  const { METRO_URL } = process.env;
  const serveApp = METRO_URL
    ? fromMetro(METRO_URL)
    : sirv(exportedApp, { single: true, ignores: false });
  const server = createServer((incoming, outgoing) =>
    incoming.url?.startsWith('/api/')
      ? forward(incoming, outgoing, apiUrl + incoming.url.slice('/api'.length))
      : serveApp(incoming, outgoing),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
