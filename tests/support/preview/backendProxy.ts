import type { EmulatorPorts } from '../../../dev/emulatorProject';
import { startTcpProxy, type TcpProxy } from './tcpProxy';

/** Forwards one client's TCP connections to the emulators. */
export interface BackendProxy extends Omit<TcpProxy, 'port'> {
  ports: EmulatorPorts;
}

export async function startBackendProxy(
  targetPorts: EmulatorPorts
): Promise<BackendProxy> {
  const auth = await startTcpProxy(targetPorts.auth);
  const firestore = await startTcpProxy(targetPorts.firestore);
  const functions = await startTcpProxy(targetPorts.functions);
  const proxies = [auth, firestore, functions];
  return {
    ports: { auth: auth.port, firestore: firestore.port, functions: functions.port },
    setReachable: (isReachable) =>
      proxies.forEach((proxy) => proxy.setReachable(isReachable)),
    setRoundTrip: (roundTripMs) =>
      proxies.forEach((proxy) => proxy.setRoundTrip(roundTripMs)),
    close: () => proxies.forEach((proxy) => proxy.close()),
  };
}
