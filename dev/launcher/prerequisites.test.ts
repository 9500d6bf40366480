import { once } from 'node:events';
import net from 'node:net';

import { checkPortIsFree } from './prerequisites';

it('reports a busy port with the variable that changes it', async () => {
  const server = net.createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address() as net.AddressInfo;

  await expect(checkPortIsFree(port, 'API_PORT'))
    .rejects.toThrow(
      `Port ${port} is not available. Stop the program that uses it, or set API_PORT.`,
    )
    .finally(() => server.close());
});
