import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

export interface TcpProxy {
  /** The target URL with the proxy's address. */
  url: string;
  /** Closes open connections, and resets new ones until `restore`. */
  interrupt(): void;
  /** Drops all data without closing a connection. Connections that open before `restore` stay stalled. */
  stall(): void;
  restore(): void;
  close(): void;
}

const POSTGRESQL_PORT = 5432;

/** Forwards a loopback port to `targetUrl`, so that a test can cut connections without stopping the target. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const { hostname, port } = new URL(targetUrl);
  const clients = new Set<Socket>();
  let state: 'forwarding' | 'interrupted' | 'stalled' = 'forwarding';

  const server = createServer({ noDelay: true }, (client) => {
    if (state === 'interrupted') return void client.resetAndDestroy();
    const target = connect({ host: hostname, port: Number(port || POSTGRESQL_PORT), noDelay: true });
    const closeSockets = () => {
      clients.delete(client);
      client.destroy();
      target.destroy();
    };
    for (const socket of [client, target]) socket.on('error', closeSockets).on('close', closeSockets);
    clients.add(client);
    if (state === 'stalled') client.resume();
    else client.pipe(target).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function interrupt(): void {
    state = 'interrupted';
    for (const client of clients) client.destroy();
  }

  return {
    url: url.href,
    interrupt,
    stall() {
      state = 'stalled';
      for (const client of clients) client.unpipe().resume();
    },
    restore() {
      state = 'forwarding';
    },
    close() {
      interrupt();
      server.close();
    },
  };
}
