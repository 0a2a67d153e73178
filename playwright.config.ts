import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

const PREVIEW_PORT = 8090;
const API_URL = 'http://localhost:8000';

// PREVIEW_URL names a running `npm run dev`, for a faster loop than building the static preview.
const runningPreviewUrl = process.env.PREVIEW_URL;
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser').toString().trim();

const servers = [
  {
    command: '.venv/bin/python -m dev',
    cwd: `${__dirname}/server`,
    env: { HOST: '127.0.0.1' },
    url: `${API_URL}/health`,
    reuseExistingServer: !process.env.CI,
  },
  {
    command: `npm run build:preview && serve dev/dist --single --no-clipboard --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
    cwd: __dirname,
    env: { NO_UPDATE_CHECK: '1' },
    port: PREVIEW_PORT,
    timeout: 900_000,
  },
];

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `${__dirname}/test-results`,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: { executablePath: chromiumPath, args: ['--disable-quic'] },
  },
  webServer: runningPreviewUrl ? [] : servers,
});
