const { defineConfig } = require('@playwright/test');
const { API_URL, PREVIEW_URL, launchOptions } = require('./test/e2e/support/environment');

const createScreenshotProject = (name, width, height) => ({
  name,
  testDir: 'test/screenshots',
  use: { viewport: { width, height } },
});

module.exports = defineConfig({
  outputDir: 'build/test-results',
  reporter: 'list',
  timeout: 180000,
  expect: { timeout: 20000 },
  fullyParallel: true,
  workers: '50%',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30000,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
    launchOptions,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: { viewport: { width: 390, height: 844 } } },
    createScreenshotProject('screen-small', 360, 640),
    createScreenshotProject('screen-phone', 390, 844),
    createScreenshotProject('screen-portrait', 820, 1180),
    createScreenshotProject('screen-tablet', 1180, 820),
  ],
  webServer: [
    {
      command: 'sh test/startTestServer.sh',
      url: `${API_URL}/health`,
      timeout: 180000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
    {
      command: `serve dev/dist --no-request-logging --no-clipboard --listen tcp://${new URL(PREVIEW_URL).host}`,
      url: PREVIEW_URL,
      env: { NO_UPDATE_CHECK: '1' },
    },
  ],
});
