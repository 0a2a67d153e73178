import { spawnSync } from 'node:child_process';

function loadMetroConfig(apiUrl) {
  return spawnSync(process.execPath, ['metro.config.js'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
  });
}

it.each([undefined, '', 'api.example.com', 'http://api.example.com'])(
  'refuses to bundle production with the API address %j',
  (apiUrl) => {
    expect(loadMetroConfig(apiUrl).stderr).toContain('EXPO_PUBLIC_API_URL must be an https:// URL');
  }
);

it('accepts an HTTPS API address', () => {
  expect(loadMetroConfig('https://api.example.com').status).toBe(0);
});
