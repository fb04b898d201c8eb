import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const devProject = fileURLToPath(new URL('../../../dev', import.meta.url));
export const exportedApp = `${devProject}/dist`;

/** Builds the web app once for the whole run, unless METRO_URL names a running Metro to serve it. */
export default function exportApp() {
  if (process.env.METRO_URL) return;
  // Without --clear, Metro would reuse the API address that an earlier build inlined.
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--clear', '--no-minify'], {
    cwd: devProject,
    env: { ...process.env, EXPO_PUBLIC_API_URL: '/api', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
