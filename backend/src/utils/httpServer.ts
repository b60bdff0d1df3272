import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { OperatorError } from './operatorError';

const DRAIN_LIMIT_MS = 15_000;

export async function listen(
  server: Server,
  { host, port }: { host: string; port: number },
): Promise<{ url: string; port: number }> {
  // Longer than a proxy keeps an idle connection, or it would reuse one that is just closing.
  server.keepAliveTimeout = 125_000;
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `PORT ${port} is in use. Stop the program that has it, or set PORT to another number.`
        : `Cannot listen on HOST ${host} and PORT ${port} (${code}).`,
    );
  }
  const bound = server.address() as AddressInfo;
  const address = bound.family === 'IPv6' ? `[${bound.address}]` : bound.address;
  return { url: `http://${address}:${bound.port}`, port: bound.port };
}

/** Takes no new connections, and lets the requests that are under way finish. */
export async function drain(server: Server): Promise<void> {
  const sweep = setInterval(() => server.closeIdleConnections(), 20);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_LIMIT_MS);
  // A client that sends request after request on one connection would never look idle.
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  await new Promise((resolve) => server.close(resolve));
  clearInterval(sweep);
  clearTimeout(deadline);
}
