import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { defaultPorts } from './ports';
import { logins } from './seed/logins';
import { seedOnce, startDevServer } from './server/devServer';
import { startDoorCodes } from './server/doorCodes';
import { startMailbox } from './server/mailbox';
import { freePort, lanAddress } from './server/network';

type Ports = typeof defaultPorts;

function printAddresses(ports: Ports, apiUrl: string) {
  const accounts = Object.entries(logins).map(([role, { email }]) => `  ${role.padEnd(9)}${email}`);
  console.log(`
Partiu is running. Ctrl-C stops it.

  App      http://localhost:${ports.app} (on a phone, scan Expo's QR code with Expo Go)
  API      ${apiUrl}
  Mailbox  http://127.0.0.1:${ports.mailbox}

Sign in with any e-mail address, or one of these. The code appears here and in the mailbox.

${accounts.join('\n')}
`);
}

/** Expo gets the terminal, and any arguments given after `npm run dev --`. */
async function runExpo(ports: Ports) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(
    process.execPath,
    [cli, 'start', '--port', String(ports.app), ...process.argv.slice(2)],
    {
      cwd: import.meta.dirname,
      env: {
        ...process.env,
        EXPO_PUBLIC_API_PORT: String(ports.api),
        EXPO_PUBLIC_DOORS_PORT: String(ports.doors),
      },
      stdio: 'inherit',
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  process.on('exit', () => expo.kill());
  const [exitCode] = await once(expo, 'exit');
  return exitCode as number | null;
}

async function main() {
  const ports = {
    api: await freePort('PORT', defaultPorts.api),
    app: await freePort('APP_PORT', defaultPorts.app),
    mailbox: await freePort('MAILBOX_PORT', defaultPorts.mailbox),
    doors: await freePort('DOORS_PORT', defaultPorts.doors),
  };
  // Expo's flag for staying off the network keeps the API off it too.
  const isPrivate = process.argv.includes('--localhost');
  const apiUrl = `http://${isPrivate ? 'localhost' : lanAddress()}:${ports.api}`;

  await seedOnce(apiUrl);
  const { mailer, close } = await startMailbox(ports.mailbox);
  const host = isPrivate ? '127.0.0.1' : '0.0.0.0';
  const server = await startDevServer(apiUrl, { host, port: ports.api, mailer });
  const doorCodes = await startDoorCodes(server.services.db, ports);
  printAddresses(ports, apiUrl);

  process.exitCode = (await runExpo(ports)) ?? 0;
  close();
  doorCodes.close();
  await server.stop();
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
