import type { LaunchOptions } from '@playwright/test';
import { sync as which } from 'which';

/** The Chromium on this computer, or Playwright's own where there is none. */
export function chromiumOptions(): LaunchOptions {
  const installed = ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
    which(name, { nothrow: true }),
  );
  return {
    executablePath: process.env.CHROMIUM_PATH ?? installed.find(Boolean) ?? undefined,
    args: ['--disable-background-networking', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  };
}
