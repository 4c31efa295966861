import type { AnySchema, InferType } from 'yup';

/** The name and request schema of one callable function, shared by app and server. */
export interface CallableContract<Request, Response> {
  name: string;
  /** Resolves to the normalized request without unknown fields; rejects with a ValidationError. */
  parseRequest: (data: unknown) => Promise<Request>;
  /** Carries the response type for the compiler. Never set at runtime. */
  responseType?: Response;
}

export type RequestOf<Contract> =
  Contract extends CallableContract<infer Request, unknown> ? Request : never;

export type ResponseOf<Contract> =
  Contract extends CallableContract<unknown, infer Response> ? Response : never;

/** Usage: `defineCallable('createProject', requestSchema).returning<Project>()`. */
export function defineCallable<Schema extends AnySchema>(
  name: string,
  requestSchema: Schema
): { returning: <Response>() => CallableContract<InferType<Schema>, Response> } {
  return {
    returning: () => ({
      name,
      parseRequest: (data) => requestSchema.validate(data, { stripUnknown: true }),
    }),
  };
}
