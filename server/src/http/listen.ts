import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';

import {SECOND_MS} from '@hitoiki/domain';

export interface Listener {
  port: number;
  /** Stops taking requests, and gives those under way time to finish. */
  close(graceMs?: number): Promise<void>;
}

// Longer than the 60 s for which proxies keep an idle connection.
const KEEP_ALIVE_MS = 65 * SECOND_MS;

export async function listen(
  app: RequestListener,
  port: number,
  host?: string,
): Promise<Listener> {
  const server = createServer({keepAliveTimeout: KEEP_ALIVE_MS}, app);
  await once(server.listen(port, host), 'listening').catch(
    (cause: NodeJS.ErrnoException) => {
      if (cause.code !== 'EADDRINUSE') throw cause;
      throw new Error(`Port ${port} is taken. Stop what uses it, or set PORT.`);
    },
  );

  return {
    port: (server.address() as AddressInfo).port,
    async close(graceMs = 20 * SECOND_MS) {
      const sweep = setInterval(() => server.closeIdleConnections(), 100);
      const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
