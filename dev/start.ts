/** `npm run dev [-- --no-feed]`: starts the stand-in feed, the API, the worker and Expo. */
import concurrently from 'concurrently';

import {
  createApiCommand,
  createExpoCommand,
  createFeedCommand,
  createWorkerCommand,
} from './launcher/commands';
import { createDatabase, maskPassword, migrateDatabase } from './launcher/database';
import { PrerequisiteError } from './launcher/errors';
import { checkPortIsFree, checkServerPackages } from './launcher/prerequisites';
import { type PortVariable, readDatabaseUrl, readPort } from './launcher/settings';

const NO_FEED_OPTION = '--no-feed';
// Every interface, so that a phone on the same network reaches the API.
const API_HOST = '0.0.0.0';

async function readFreePort(variable: PortVariable): Promise<number> {
  const port = readPort(process.env, variable);
  await checkPortIsFree(port, variable);
  return port;
}

async function startStack(options: string[]): Promise<void> {
  const unknownOption = options.find((option) => option !== NO_FEED_OPTION);
  if (unknownOption) {
    throw new PrerequisiteError(
      `Unknown option ${unknownOption}. Usage: npm run dev [-- ${NO_FEED_OPTION}]`,
    );
  }
  const hasFeed = !options.includes(NO_FEED_OPTION);

  checkServerPackages();
  const apiPort = await readFreePort('API_PORT');
  const expoPort = await readFreePort('EXPO_PORT');
  const feedPort = hasFeed ? await readFreePort('FEED_PORT') : null;
  const databaseUrl = readDatabaseUrl(process.env, hasFeed);
  await createDatabase(databaseUrl);
  migrateDatabase(databaseUrl);

  console.log(`App       http://localhost:${expoPort}`);
  console.log(`API       http://localhost:${apiPort}`);
  console.log(`Feed      ${feedPort === null ? 'none' : `http://127.0.0.1:${feedPort}`}`);
  console.log(`Database  ${maskPassword(databaseUrl)}`);

  const backend = { databaseUrl, feedPort };
  const commands = [
    ...(feedPort === null ? [] : [createFeedCommand(feedPort)]),
    createApiCommand(API_HOST, apiPort, backend),
    createWorkerCommand(backend),
    // Expo keeps the terminal, for its QR code and its keyboard commands.
    { ...createExpoCommand(expoPort, apiPort), raw: true },
  ];
  const { result } = concurrently(commands, {
    killOthersOn: ['failure', 'success'],
    successCondition: 'first',
    prefixColors: ['auto'],
  });
  // concurrently has already printed which process failed.
  await result.catch(() => (process.exitCode = 1));
}

startStack(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof PrerequisiteError ? error.message : error);
  process.exitCode = 1;
});
