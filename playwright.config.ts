import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { PREVIEW_PORT, SERVER_PORT, SERVER_URL } from './e2e/support/addresses';

const SCREENSHOT_VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  'zh-320': { locale: 'zh-CN', viewport: { width: 320, height: 690 } },
  'text-200': { previewSettings: { fontScale: '2' } },
};

function findChromium() {
  // The headless shell comes first: the full browser renders its own interface for every context.
  const names = ['chromium-headless-shell', 'chromium', 'chromium-browser'];
  const command = names.map((name) => `command -v ${name}`).join(' || ');
  return process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', command]).toString().trim();
}

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance', fullyParallel: true },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, use]) => ({
      name: `screenshots-${variant}`,
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 1.5, ...use },
    })),
    {
      name: 'screenshots-states',
      testDir: 'e2e/states',
      fullyParallel: true,
      dependencies: ['screenshots-light'],
    },
  ],
  webServer: [
    {
      command: 'node --import tsx dev/temporaryMain.ts',
      cwd: 'server',
      env: { PORT: String(SERVER_PORT), TRUST_PROXY: '1' },
      url: `${SERVER_URL}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    },
    { command: `npx sirv dev/dist --single --quiet --port ${PREVIEW_PORT}`, port: PREVIEW_PORT },
  ],
});
