import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createClient } from '../../dev/server/client';
import { testSettings } from './testServer';

const root = new URL('../..', import.meta.url);
const { scripts } = JSON.parse(readFileSync(new URL('package.json', root), 'utf8'));

/** Runs a built entry point with the settings of a deployment, and nothing else in its environment. */
export function runBuilt(script: 'start' | 'ops', args: string[], settings) {
  const { appSecret, publicUrl } = testSettings();
  const inherited = Object.entries(process.env).filter(([name]) => /^(PG|HOME$|PATH$)/.test(name));
  const env = {
    ...Object.fromEntries(inherited),
    APP_SECRET: appSecret,
    PUBLIC_URL: publicUrl,
    MAIL_FROM: 'Partiu <ola@partiu.test>',
    PORT: '0',
    ...settings,
  };
  // Through a shell, as npm runs it, so that a signal is shown to reach the program.
  const child = spawn('sh', ['-c', `${scripts[script]} "$@"`, script, ...args], { cwd: root, env });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  return {
    child,
    output: () => output,
    ended: once(child, 'close').then(([status]) => ({ status, output })),
  };
}

/** `npm run ops -- …` on a test server's database. */
export const ops = ({ databaseUrl }, ...args: string[]) =>
  runBuilt('ops', args, { DATABASE_URL: databaseUrl }).ended;

/** `npm start`, once it listens. Needs at least DATABASE_URL and SMTP_URL. */
export async function startProduction(settings) {
  const { child, output, ended } = runBuilt('start', [], settings);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const address = /listening at (http[^"]+)"/.exec(output())?.[1];
      if (!address) return;
      child.stdout.off('data', findAddress);
      resolve(address);
    });
    ended.then(() => reject(new Error(output())));
  });
  return {
    url,
    output,
    nobody: createClient(url),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
