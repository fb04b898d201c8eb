import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

/** The port that a setting names, once it is known to be free. */
export async function freePort(setting: string, fallback: number) {
  const port = Number(process.env[setting] || fallback);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${setting} must be a port number.`);
  }
  const probe = createServer();
  await once(probe.listen(port), 'listening').catch(() => {
    throw new Error(
      `Port ${port} is taken. Stop what is using it, or set ${setting} to a free port.`,
    );
  });
  await once(probe.close(), 'close');
  return port;
}

/** Where a phone on the same network finds this computer. */
export const lanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address ?? 'localhost';
