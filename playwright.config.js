const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./dev/harness/chromium');
const { CAMERA_FILE } = require('./e2e/support/camera');

// Tests compute dates in the same time zone as the browser.
process.env.TZ = 'Asia/Singapore';

module.exports = defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  outputDir: 'build/playwright',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-SG',
    timezoneId: process.env.TZ,
    permissions: ['camera'],
    // A click is lost if its target moves between the press and the release.
    contextOptions: { reducedMotion: 'reduce' },
    // Shorter than the app's 60 s poll, which would otherwise hide a missed live message.
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${CAMERA_FILE}`,
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    {
      name: 'screenshots',
      testDir: 'dev/screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
