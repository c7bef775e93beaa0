// `npm run dev`: prepares the database, then runs the server, the worker and Metro.

import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const API_HOST = process.env.API_HOST ?? '0.0.0.0';
const API_PORT = process.env.API_PORT ?? '8000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PYTHON = 'poetry -P server run python';

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const preparation = spawnSync(`${PYTHON} -m dev.server.prepare`, process.argv.slice(2), {
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) process.exit(1);

const { email, password } = JSON.parse(readFileSync('dev/logins.json', 'utf8')).administrator;
console.log(`
App preview        http://localhost:${METRO_PORT}
Development build  http://${getLanAddress() ?? 'localhost'}:${METRO_PORT}
API                http://127.0.0.1:${API_PORT}
Console            http://127.0.0.1:${API_PORT}/console
Test login         ${email}  ${password}
Test mail          http://127.0.0.1:${API_PORT}/dev/mail
`);

const { result } = concurrently(
  [
    // A phone on the LAN must reach the API.
    { name: 'server', command: `${PYTHON} -m dev.server.serve`, env: { API_HOST } },
    {
      name: 'worker',
      command: `${PYTHON} -m celery --app dev.server.worker --quiet worker --beat --pool threads --concurrency 4 --schedule dev/.data/beat-${API_PORT}`,
    },
    {
      name: 'metro',
      command: `expo start dev --dev-client --port ${METRO_PORT}`,
      env: {
        EXPO_PUBLIC_API_PORT: API_PORT,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['cyan', 'magenta', 'blue'] },
);
result.catch(() => process.exit(1));
