import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import serveFiles from 'serve-handler';

import { DEV_DIRECTORY } from '../../dev/launcher/paths';

const HOST = '127.0.0.1';

/** Exports the browser preview and serves it on a free loopback port. Returns its address. */
export async function serveApp(): Promise<string> {
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
  });

  const options = {
    public: path.join(DEV_DIRECTORY, 'dist'),
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  const server = createServer((request, response) => void serveFiles(request, response, options));
  await once(server.listen(0, HOST).unref(), 'listening');
  return `http://${HOST}:${(server.address() as AddressInfo).port}`;
}
