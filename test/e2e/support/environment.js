const which = require('which');

// The SMTP sink, its inbox and the preview use the three ports after the API's.
const API_PORT = Number(process.env.E2E_PORT ?? 8100);

module.exports = {
  API_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  INBOX_URL: `http://127.0.0.1:${API_PORT + 2}`,
  PREVIEW_URL: `http://127.0.0.1:${API_PORT + 3}`,
  launchOptions: {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--use-fake-device-for-media-stream', '--autoplay-policy=no-user-gesture-required'],
  },
};
