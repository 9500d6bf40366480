import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Returns options that launch the installed Chromium with software WebGL, which Skia needs. */
export function getLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error('"chromium" is not on PATH. Install it, or set CHROMIUM_PATH to its binary.');
  }
  return { executablePath, args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'] };
}
