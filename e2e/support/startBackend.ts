import { expect } from '@playwright/test';
import { type ChildProcess, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

import type { Market } from '@/lib/api/types';

import {
  type Command,
  createApiCommand,
  createFeedCommand,
  createWorkerCommand,
} from '../../dev/launcher/commands';
import { createDatabase, dropDatabase, migrateDatabase } from '../../dev/launcher/database';
import { checkServerPackages } from '../../dev/launcher/prerequisites';
import { readDatabaseUrl } from '../../dev/launcher/settings';

export interface Backend {
  apiUrl: string;
  feedUrl: string;
  stop: () => Promise<void>;
}

const LOG_DIRECTORY = path.join(__dirname, '../output/logs');
const HOST = '127.0.0.1';
const FEED_POLL_SECONDS = '2';
const STARTUP_TIMEOUT_MS = 240_000;

function createScratchDatabaseUrl(): string {
  const url = new URL(readDatabaseUrl(process.env, true));
  url.pathname = `/tickertile_e2e_${randomUUID().slice(0, 8)}`;
  return url.toString();
}

function startProcess({ name, command, cwd, env }: Command): ChildProcess {
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logFile = openSync(path.join(LOG_DIRECTORY, `${name}.log`), 'w');
  // `exec` replaces the shell, so that a signal reaches the command itself.
  return spawn(`exec ${command}`, {
    shell: true,
    cwd,
    env: { ...process.env, ...env, FEED_POLL_SECONDS },
    stdio: ['ignore', logFile, logFile],
  });
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.kill()) await once(child, 'exit');
}

async function listLoadedMarketIds(apiUrl: string): Promise<string[]> {
  const markets = (await (await fetch(`${apiUrl}/markets`)).json()) as Market[];
  return markets.filter(({ updatedAt }) => updatedAt !== null).map(({ id }) => id);
}

/**
 * Starts the stand-in feed, the worker and the API on free loopback ports and a scratch database.
 * Resolves once the API serves every market in `marketIds`.
 */
export async function startBackend(marketIds: string[]): Promise<Backend> {
  checkServerPackages();
  const { default: getPort } = await import('get-port');
  const apiPort = await getPort({ host: HOST });
  const feedPort = await getPort({ host: HOST });
  const databaseUrl = createScratchDatabaseUrl();
  const apiUrl = `http://${HOST}:${apiPort}`;
  const processes: ChildProcess[] = [];

  async function stop(): Promise<void> {
    await Promise.all(processes.map(stopProcess));
    await dropDatabase(databaseUrl);
  }

  await createDatabase(databaseUrl);
  try {
    migrateDatabase(databaseUrl);
    processes.push(
      startProcess(createFeedCommand(feedPort, marketIds)),
      startProcess(createApiCommand(HOST, apiPort, { databaseUrl, feedPort })),
      startProcess(createWorkerCommand({ databaseUrl, feedPort })),
    );
    await expect(async () => {
      expect(await listLoadedMarketIds(apiUrl)).toEqual(expect.arrayContaining(marketIds));
    }, `The API serves the markets (logs: ${LOG_DIRECTORY})`).toPass({
      timeout: STARTUP_TIMEOUT_MS,
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return { apiUrl, feedUrl: `http://${HOST}:${feedPort}`, stop };
}
