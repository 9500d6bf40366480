const { execFileSync } = require('node:child_process');
const { mkdtempSync, rmSync } = require('node:fs');
const os = require('node:os');
const path = require('node:path');

/** Compiles the app's Tailwind classes for phones, once for all test files. */
module.exports = function compileStylesheet(_globalConfig, { rootDir }) {
  const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'tickertile-jest-'));
  process.once('exit', () => rmSync(outputDirectory, { recursive: true }));
  process.env.STYLESHEET_PATH = path.join(outputDirectory, 'global.css');

  execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css', '-o', process.env.STYLESHEET_PATH],
    { cwd: rootDir, env: { ...process.env, NATIVEWIND_OS: 'native' }, stdio: 'pipe' },
  );
};
