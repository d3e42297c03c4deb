import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRES_PORT = 5432;

/** A loopback TCP proxy in front of one of the test's own services, until the test ends. */
export async function startFaultProxy(targetUrl) {
  const target = new URL(targetUrl);
  const clientSockets = new Set();
  let isAvailable = true;
  let peakConnectionCount = 0;
  let pendingCut;

  function forwardData(source, destination, direction) {
    source.on('data', chunk => {
      if (pendingCut?.[direction]?.test(chunk.toString('latin1'))) {
        pendingCut.resolve();
        pendingCut = undefined;
        source.destroy();
      } else {
        destination.write(chunk);
      }
    });
    source.on('error', () => {});
    source.on('close', () => destination.end());
  }

  const proxyServer = createServer({ noDelay: true }, clientSocket => {
    if (!isAvailable) {
      clientSocket.resetAndDestroy();
      return;
    }
    const targetSocket = connect({
      host: target.hostname,
      port: Number(target.port || DEFAULT_POSTGRES_PORT),
      noDelay: true,
    });
    clientSockets.add(clientSocket);
    peakConnectionCount = Math.max(peakConnectionCount, clientSockets.size);
    clientSocket.on('close', () => clientSockets.delete(clientSocket));
    forwardData(clientSocket, targetSocket, 'request');
    forwardData(targetSocket, clientSocket, 'response');
  });

  function cutConnections() {
    clientSockets.forEach(socket => socket.destroy());
  }

  await once(proxyServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    proxyServer.close();
    cutConnections();
  });
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${proxyServer.address().port}`;

  return {
    url: url.href,
    getPeakConnectionCount: () => peakConnectionCount,
    /** Drops the next `request` or `response` that matches a pattern, with its connection. Resolves then. */
    cutAtNext: patterns =>
      new Promise(resolve => {
        pendingCut = { ...patterns, resolve };
      }),
    startOutage() {
      isAvailable = false;
      cutConnections();
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
