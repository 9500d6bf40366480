import { loadSkia } from './browser/loadSkia';

// Skia's modules read CanvasKit when they are evaluated, so the app is required after it loads.
void loadSkia().then(() => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { startApp } = require('./browser/startApp') as typeof import('./browser/startApp');
  return startApp();
});
