const { execSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim();

const VITE_OPTIONS = '--config dev/vite.config.mts --mode development';

module.exports = defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'dot',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.js' },
    { name: 'screenshots', testMatch: 'screenshots.js' },
  ],
  // A development build loads faster than the dev server and keeps React's console errors.
  webServer: {
    command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --host 127.0.0.1 --port ${port}`,
    env: { NODE_ENV: 'development' },
    port,
  },
});
