// Exports the production iOS and Android bundles, and checks their size, sources and notices.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 7_000_000;
const PLATFORMS = ['ios', 'android'];
const NON_PRODUCTION_SOURCE = /^\/?(dev|test)\/|^\/?src\/.*\.test\.tsx?$/;
const PACKAGE_NAME = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8'));
}

execFileSync(
  'expo',
  ['export', '--source-maps', ...PLATFORMS.flatMap((name) => ['--platform', name])],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  }
);

const { fileMetadata } = readJson<ExportMetadata>('dist/metadata.json');
assert.deepEqual(Object.keys(fileMetadata).sort(), [...PLATFORMS].sort());

const notices = readJson<{ name: string }[]>('assets/notices.generated.json');

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const byteCount = statSync(`dist/${bundle}`).size;
  const { sources } = readJson<{ sources: string[] }>(`dist/${bundle}.map`);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  assert.ok(sources.includes('/src/shell/register-app.tsx'), `${platform} lacks the app's sources`);
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
    []
  );
  const packageNames = new Set(sources.flatMap((source) => PACKAGE_NAME.exec(source)?.[1] ?? []));
  notices.forEach(({ name }) => packageNames.delete(name));
  assert.deepEqual([...packageNames], [], `${platform} has packages without a license notice`);
  assert.ok(byteCount <= MAX_BUNDLE_BYTES, `${platform} exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
