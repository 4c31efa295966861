import type { CallableContract } from '@couplet/domain';

import { createDevFunctions } from '../functions/createDevFunctions';

export interface Caller {
  id: string;
  /** Overrides claims of the ID token, such as `auth_time`. */
  claims?: Record<string, unknown>;
}

/** A `caller` of `null` is signed out. */
export type CallAs = <Request, Response>(
  caller: Caller | null,
  contract: CallableContract<Request, Response>,
  request: NoInfer<Request>
) => Promise<Response>;

interface RunnableFunction {
  run: (request: unknown) => Promise<unknown>;
}

function isRunnable(value: unknown): value is RunnableFunction {
  return typeof value === 'function' && 'run' in value;
}

/** The callable protocol is JSON, and encodes `undefined` as `null` at any depth. */
function encodeValue(value: unknown): string {
  return JSON.stringify(value, (_key, member: unknown) => member ?? null);
}

function buildAuth({ id, claims }: Caller): unknown {
  const nowSeconds = Math.floor(Date.now() / 1000);
  return { uid: id, token: { uid: id, sub: id, auth_time: nowSeconds, ...claims } };
}

/** Returns a `callAs` that runs the handlers of `functions` in this process. */
export function createCallAs(functions: Record<string, unknown>): CallAs {
  return async (caller, contract, request) => {
    const callable = functions[contract.name];
    if (!isRunnable(callable)) {
      throw new Error(`createFunctions returns no function named ${contract.name}`);
    }
    const response = await callable.run({
      data: JSON.parse(encodeValue(request)),
      auth: caller ? buildAuth(caller) : undefined,
    });
    return JSON.parse(encodeValue(response));
  };
}

export const callAs = createCallAs(createDevFunctions());
