import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { PassThrough, type Duplex } from 'node:stream';

/** Creates the streams through which the two directions of one connection pass. */
export type LinkFactory = () => { uplink: Duplex; downlink: Duplex };

const createDirectLink: LinkFactory = () => ({
  uplink: new PassThrough(),
  downlink: new PassThrough(),
});

/** Relays TCP to a server on loopback, and counts the bytes of both directions. */
export async function startByteCountingRelay(serverUrl: string, createLink = createDirectLink) {
  const sockets = new Set<Socket>();
  let byteCount = 0;

  function forwardBytes(source: Socket, link: Duplex, destination: Socket): void {
    sockets.add(source);
    source.on('data', (chunk) => (byteCount += chunk.length));
    source.on('error', () => destination.destroy());
    source.pipe(link).pipe(destination);
  }

  const relay = createServer((clientSocket) => {
    const serverSocket = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    const { uplink, downlink } = createLink();
    forwardBytes(clientSocket, uplink, serverSocket);
    forwardBytes(serverSocket, downlink, clientSocket);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    /** Returns the number of bytes that pass while `action` runs. */
    async countBytes(action: () => Promise<unknown>): Promise<number> {
      const initialByteCount = byteCount;
      await action();
      return byteCount - initialByteCount;
    },
    stop(): void {
      for (const socket of sockets) socket.destroy();
      relay.close();
    },
  };
}
