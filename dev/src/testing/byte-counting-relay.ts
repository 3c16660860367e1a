import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Relays TCP to a server on loopback, and counts the bytes of both directions. */
export async function startByteCountingRelay(serverUrl: string) {
  const sockets = new Set<Socket>();
  let byteCount = 0;

  function forwardBytes(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on('data', (chunk) => (byteCount += chunk.length));
    source.on('error', () => destination.destroy());
    source.pipe(destination);
  }

  const relay = createServer((clientSocket) => {
    const serverSocket = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    forwardBytes(clientSocket, serverSocket);
    forwardBytes(serverSocket, clientSocket);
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
