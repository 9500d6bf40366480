import { PrerequisiteError } from './errors';

const DEFAULT_DATABASE_URL = 'postgresql://postgres@127.0.0.1:5432';
const DEFAULT_DATABASE_NAME = 'tickertile_dev';
const NO_FEED_DATABASE_SUFFIX = '_no_feed';
const DEFAULT_PORTS = { API_PORT: 8000, EXPO_PORT: 8081, FEED_PORT: 8100 };
const MAX_PORT = 65535;

type Environment = Record<string, string | undefined>;
export type PortVariable = keyof typeof DEFAULT_PORTS;

export function readPort(environment: Environment, variable: PortVariable): number {
  const port = Number(environment[variable] || DEFAULT_PORTS[variable]);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new PrerequisiteError(`Set ${variable} to a port number from 1 to ${MAX_PORT}.`);
  }
  return port;
}

/** Without the feed the database has its own name, so imported files never meet sample data. */
export function readDatabaseUrl(environment: Environment, hasFeed: boolean): string {
  const text = environment.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\//.test(text) || !URL.canParse(text)) {
    throw new PrerequisiteError(
      'Set DATABASE_URL to an address of the form postgresql://user:password@host:5432/name.',
    );
  }
  const url = new URL(text);
  const name = url.pathname.slice(1) || DEFAULT_DATABASE_NAME;
  // A shell that has run an import still has the suffixed name in DATABASE_URL.
  const baseName = name.replace(new RegExp(`${NO_FEED_DATABASE_SUFFIX}$`), '');
  url.pathname = `/${baseName}${hasFeed ? '' : NO_FEED_DATABASE_SUFFIX}`;
  return url.toString();
}
