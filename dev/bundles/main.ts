/** `npm run check:bundles`: exports the production bundles and fails if one holds a stand-in. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findDevelopmentSources } from './findDevelopmentSources';

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

const APP_DIRECTORY = path.join(__dirname, '../../packages/mobile');
const APP_ENTRY = '/packages/mobile/index.tsx';
const PLATFORMS = ['ios', 'android'];

function exportBundles(): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Minifying does not change what a bundle holds, and the bytecode compiler does not run on Arm.
  const outputOptions = ['--source-maps', '--no-minify', '--no-bytecode'];
  execFileSync('npx', ['expo', 'export', ...platformOptions, ...outputOptions], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(platform: string): void {
  const directory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.js'));
  assert(bundleName, `${directory} holds no bundle.`);
  const bundlePath = path.join(directory, bundleName);
  const { sections } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as IndexSourceMap;
  const sources = sections.flatMap(({ map }) => map.sources);

  assert(sources.includes(APP_ENTRY), `The ${platform} source map does not list ${APP_ENTRY}.`);
  const developmentSources = findDevelopmentSources(sources);
  assert(
    developmentSources.length === 0,
    `The ${platform} bundle holds development files: ${developmentSources.join(', ')}`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
