import path from 'node:path';

export const DEV_DIRECTORY = path.resolve(__dirname, '..');

// Relative to DEV_DIRECTORY, so that a shell command needs no quoting wherever the clone is.
export const PYTHON_PATH = '../packages/server/.venv/bin/python';
export const TICKERTILE_PATH = '../packages/server/.venv/bin/tickertile';
