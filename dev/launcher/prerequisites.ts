import { once } from 'node:events';
import { existsSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';

import { PrerequisiteError } from './errors';
import { DEV_DIRECTORY, TICKERTILE_PATH } from './paths';
import type { PortVariable } from './settings';

export function checkServerPackages(): void {
  if (!existsSync(path.join(DEV_DIRECTORY, TICKERTILE_PATH))) {
    throw new PrerequisiteError(
      "The server's packages are not installed. Run: (cd packages/server && poetry install)",
    );
  }
}

export async function checkPortIsFree(port: number, variable: PortVariable): Promise<void> {
  const server = net.createServer().listen(port);
  try {
    await once(server, 'listening');
  } catch {
    throw new PrerequisiteError(
      `Port ${port} is not available. Stop the program that uses it, or set ${variable}.`,
    );
  }
  await once(server.close(), 'close');
}
