import { execFileSync } from 'node:child_process';
import { buildWeb } from '../../dev/web/serve';

export const TEST_BUILD = 'web-test';

function chromiumOnPath() {
  try {
    return execFileSync(
      'sh',
      [
        '-c',
        'command -v chromium || command -v chromium-browser || command -v google-chrome',
      ],
      { encoding: 'utf8' },
    ).trim();
  } catch {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program.',
    );
  }
}

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH || chromiumOnPath(),
};

/** Playwright's global set-up. */
export default () => buildWeb(TEST_BUILD);
