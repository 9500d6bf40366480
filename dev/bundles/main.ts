/** `npm run check:bundles`: exports the production bundles and fails if one holds a stand-in. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findDevelopmentSources } from './findDevelopmentSources';

const APP_DIRECTORY = path.join(__dirname, '../../packages/mobile');
const APP_ENTRY = '/packages/mobile/index.tsx';
const PLATFORMS = ['ios', 'android'];

function exportBundles(): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Hermes's bytecode compiler has no build for Linux on Arm.
  execFileSync('npx', ['expo', 'export', ...platformOptions, '--source-maps', '--no-bytecode'], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function checkBundle(platform: string): void {
  const directory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.js'));
  assert(bundleName, `${directory} holds no bundle.`);
  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };

  assert(sources.includes(APP_ENTRY), `The ${platform} source map does not list ${APP_ENTRY}.`);
  const developmentSources = findDevelopmentSources(sources);
  assert(
    developmentSources.length === 0,
    `The ${platform} bundle holds development files: ${developmentSources.join(', ')}`,
  );
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
