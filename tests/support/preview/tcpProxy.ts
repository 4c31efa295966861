import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import { setTimeout } from 'node:timers/promises';

import { LOOPBACK_HOST } from '../../../dev/emulatorProject';
import { findFreePort } from '../runner/ports';

/** Each direction ends by itself, so that delayed data still arrives after its sender closed. */
const SOCKET_OPTIONS = { noDelay: true, allowHalfOpen: true };

/** Forwards TCP connections to one loopback port. */
export interface TcpProxy {
  port: number;
  /** Unlike request interception, `false` also ends open streams. */
  setReachable: (isReachable: boolean) => void;
  /** Delays each direction by half. The TCP handshake is not delayed. */
  setRoundTrip: (roundTripMs: number) => void;
  close: () => void;
}

/** Delays each chunk from its own arrival, so the delay does not limit the throughput. */
function createDelayStream(getDelayMs: () => number): Transform {
  let lastDelivery: Promise<unknown> = Promise.resolve();
  return new Transform({
    transform(chunk, _encoding, callback) {
      const delayMs = getDelayMs();
      lastDelivery = Promise.all([lastDelivery, delayMs > 0 && setTimeout(delayMs)]).then(
        () => this.push(chunk)
      );
      callback();
    },
    flush(callback) {
      void lastDelivery.then(() => callback());
    },
  });
}

export async function startTcpProxy(targetPort: number): Promise<TcpProxy> {
  const sockets = new Set<Socket>();
  let isReachable = true;
  let delayMs = 0;

  const forwardData = (source: Socket, destination: Socket): void => {
    pipeline(
      source,
      createDelayStream(() => delayMs),
      destination,
      (error) => {
        // A failure of either side closes both, which is how the client learns of it.
        if (error) [source, destination].forEach((socket) => socket.destroy());
      }
    );
  };

  const server = createServer(SOCKET_OPTIONS, (socket) => {
    if (!isReachable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    const target = connect({ host: LOOPBACK_HOST, port: targetPort, ...SOCKET_OPTIONS });
    forwardData(socket, target);
    forwardData(target, socket);
  });
  const port = await findFreePort();
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  const setReachable = (value: boolean): void => {
    isReachable = value;
    if (!isReachable) {
      sockets.forEach((socket) => socket.destroy());
    }
  };

  return {
    port,
    setReachable,
    setRoundTrip: (roundTripMs) => {
      delayMs = roundTripMs / 2;
    },
    close: () => {
      setReachable(false);
      server.close();
    },
  };
}
