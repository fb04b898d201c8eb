import { execFileSync } from 'node:child_process';

/** The tests of the production server and the operator's commands run what `npm run build` makes. */
export default function buildServer() {
  execFileSync('npm', ['run', 'build', '--silent'], {
    cwd: new URL('../..', import.meta.url),
    stdio: 'inherit',
  });
}
