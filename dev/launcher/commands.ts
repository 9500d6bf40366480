import { DEV_DIRECTORY, PYTHON_PATH, TICKERTILE_PATH } from './paths';

/** A process of the development stack, in the form that concurrently and Playwright both take. */
export interface Command {
  name: string;
  command: string;
  cwd: string;
  env: Record<string, string>;
}

export interface BackendOptions {
  databaseUrl: string;
  /** The port of the stand-in feed, or null to run without a feed. */
  feedPort: number | null;
}

// The browser preview, opened on this machine or by its address on a private network.
const PREVIEW_ORIGIN_PATTERN = String.raw`http://(localhost|(127|10|172|192)(\.\d+){3}):\d+`;

/** Serves the markets of `marketIds`, or all markets if it is empty. */
export function createFeedCommand(port: number, marketIds: readonly string[] = []): Command {
  const marketOptions = marketIds.map((marketId) => ` --market ${marketId}`).join('');
  return createCommand('feed', `${PYTHON_PATH} -m feed --port ${port}${marketOptions}`, {});
}

export function createApiCommand(host: string, port: number, options: BackendOptions): Command {
  return createCommand('api', `${TICKERTILE_PATH} serve --host ${host} --port ${port}`, {
    ...getBackendEnvironment(options),
    CORS_ORIGIN_REGEX: PREVIEW_ORIGIN_PATTERN,
  });
}

export function createWorkerCommand(options: BackendOptions): Command {
  return createCommand('worker', `${PYTHON_PATH} -m worker`, getBackendEnvironment(options));
}

/** The app calls `apiPort` on the host that served its bundle, so a phone needs no address. */
export function createExpoCommand(port: number, apiPort: number): Command {
  return createCommand('expo', `npx expo start --port ${port}`, {
    EXPO_PUBLIC_API_PORT: String(apiPort),
  });
}

function createCommand(name: string, command: string, env: Command['env']): Command {
  return { name, command, cwd: DEV_DIRECTORY, env };
}

function getBackendEnvironment({ databaseUrl, feedPort }: BackendOptions): Command['env'] {
  return {
    DATABASE_URL: databaseUrl,
    // The server reads an empty value as unset, which also overrides an inherited FEED_URL.
    FEED_URL: feedPort === null ? '' : `http://127.0.0.1:${feedPort}`,
  };
}
