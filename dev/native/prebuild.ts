import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, realpathSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { APP_DIRECTORY, ROOT_DIRECTORY } from './files';

export const BUILD_NUMBER = '42';

const GENERATED_PATHS = ['.expo', 'android', 'dist', 'ios'].map((name) =>
  path.join(APP_DIRECTORY, name),
);

export function createTemporaryDirectory(): string {
  return realpathSync(mkdtempSync(path.join(tmpdir(), 'tickertile-native-')));
}

/** Copies the app to `outputDirectory`/app and generates both native projects there. */
export function prebuildCopy(outputDirectory: string): void {
  const projectDirectory = path.join(outputDirectory, 'app');
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  cpSync(APP_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (sourcePath) => !GENERATED_PATHS.includes(sourcePath),
  });
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      APPLE_TEAM_ID: 'ABCDE12345',
      EAS_BUILD_IOS_BUILD_NUMBER: BUILD_NUMBER,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
