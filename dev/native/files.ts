import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/mobile');
export const WIDGET_TARGET_DIRECTORY = path.join(APP_DIRECTORY, 'targets/widgets');

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

/** Returns the absolute path of each file under `directory` whose name ends with `extension`. */
export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith(extension))
    .map((filePath) => path.join(directory, filePath));
}
