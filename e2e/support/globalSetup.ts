import { serveApp } from './serveApp';
import { startBackend } from './startBackend';

const MARKET_IDS = ['sp500', 'dow30', 'nikkei225'];

/** Starts the stack and returns its teardown. Set E2E_APP_URL to use a running bundler. */
export default async function startStack(): Promise<() => Promise<void>> {
  process.env.E2E_APP_URL ??= await serveApp();
  const backend = await startBackend(MARKET_IDS);
  process.env.E2E_API_URL = backend.apiUrl;
  process.env.E2E_FEED_URL = backend.feedUrl;
  return backend.stop;
}
