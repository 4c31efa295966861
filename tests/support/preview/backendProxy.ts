import { once } from 'node:events';
import { connect, createServer, type Server, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { LOOPBACK_HOST, type EmulatorPorts } from '../../../dev/emulatorProject';
import { findFreePort } from '../runner/ports';

/** Forwards one client's TCP connections to the emulators. */
export interface BackendProxy {
  ports: EmulatorPorts;
  /** Unlike request interception, `false` also ends Firestore's open streams. */
  setReachable: (isReachable: boolean) => void;
  close: () => void;
}

export async function startBackendProxy(
  targetPorts: EmulatorPorts
): Promise<BackendProxy> {
  const servers: Server[] = [];
  const sockets = new Set<Socket>();
  let isReachable = true;

  const forwardPort = async (targetPort: number): Promise<number> => {
    const server = createServer({ noDelay: true }, (socket) => {
      if (!isReachable) {
        socket.destroy();
        return;
      }
      sockets.add(socket);
      const target = connect({ host: LOOPBACK_HOST, port: targetPort, noDelay: true });
      // A failure of either side closes both, which is how the client learns of it.
      pipeline(socket, target, socket, () => sockets.delete(socket));
    });
    servers.push(server);
    const port = await findFreePort();
    await once(server.listen(port, LOOPBACK_HOST), 'listening');
    return port;
  };

  const setReachable = (value: boolean): void => {
    isReachable = value;
    if (!isReachable) {
      sockets.forEach((socket) => socket.destroy());
    }
  };

  return {
    ports: {
      auth: await forwardPort(targetPorts.auth),
      firestore: await forwardPort(targetPorts.firestore),
      functions: await forwardPort(targetPorts.functions),
    },
    setReachable,
    close: () => {
      setReachable(false);
      servers.forEach((server) => server.close());
    },
  };
}
