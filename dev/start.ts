// `npm run dev`: starts the server and Metro, and stops both when either exits.
import concurrently from 'concurrently';
import { existsSync } from 'node:fs';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

if (!existsSync('server/.venv/bin/uvicorn')) {
  console.error(`The server's packages are missing. Install them with:\n\n  ${INSTALL_COMMAND}\n`);
  process.exit(1);
}

console.log(`Askolotl is starting.
  Browser preview: http://localhost:8081
  Phone: scan the QR code below with Expo Go, on the same network as this computer.
`);

const { result } = concurrently(
  [
    { command: '.venv/bin/python -m dev', cwd: 'server' },
    {
      command: ['expo start dev', ...process.argv.slice(2)].join(' '),
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ],
  // Raw output keeps the terminal attached, which Expo needs for its QR code and shortcuts.
  { raw: true, killOthersOn: ['failure', 'success'] }
);
result.catch(() => (process.exitCode = 1));
