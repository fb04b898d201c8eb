import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Db } from '@partiu/server/db/database';
import { upcomingCodes } from '@partiu/server/modules/checkIns/qr';
import { startsOpenForCheckIn } from '@partiu/contract';

const DOORS = 200;

async function currentCodes(db: Db) {
  const now = new Date();
  const { earliest, latest } = startsOpenForCheckIn(now);
  const columns = ['id', 'name', 'qrSecret'] as const;
  const [venues, events] = await Promise.all([
    db
      .selectFrom('venues')
      .select(columns)
      .where('listed', '=', true)
      .orderBy('name')
      .limit(DOORS)
      .execute(),
    db
      .selectFrom('events')
      .select(columns)
      .where((eb) => eb.between('startsAt', earliest, latest))
      .orderBy('name')
      .limit(DOORS)
      .execute(),
  ]);
  return [...venues, ...events.map((event) => ({ ...event, name: `Event: ${event.name}` }))].map(
    ({ id, name, qrSecret }) => ({
      id,
      name,
      payload: upcomingCodes(qrSecret, id, now)[0]?.payload,
    }),
  );
}

/** Tells the stand-in camera what each door's QR shows. Only the app, on this computer, can read it. */
export async function startDoorCodes(db: Db, ports: { doors: number; app: number }) {
  const appOrigins = ['localhost', '127.0.0.1'].map((host) => `http://${host}:${ports.app}`);
  const server = createServer(({ headers: { origin = '' } }, response) => {
    if (!appOrigins.includes(origin)) return void response.writeHead(403).end();
    currentCodes(db).then(
      (doors) =>
        response
          .writeHead(200, {
            'content-type': 'application/json',
            'access-control-allow-origin': origin,
          })
          .end(JSON.stringify(doors)),
      () => response.writeHead(503).end(),
    );
  });
  await once(server.listen(ports.doors, '127.0.0.1'), 'listening');
  return { close: () => server.close().closeAllConnections() };
}
