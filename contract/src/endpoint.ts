import type { z } from 'zod';
import type { ErrorCode } from './errors';

/**
 * Who may call an endpoint.
 * - `anyone`: signed in or not.
 * - `signedIn`: any account that is not suspended.
 * - `holder`: the account that the record in the path belongs to. Its handler scopes the query.
 * - `staff`, `owner`: of the venue that the record in the path belongs to. The router checks it.
 */
export type Access = 'anyone' | 'signedIn' | 'holder' | 'staff' | 'owner';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Every `:parameter` is a record's id. */
  path: string;
  summary: string;
  access: Access;
  /** The query of a GET, or else the JSON body. */
  input?: z.ZodObject;
  /** Decides what leaves the server. Without it the answer is a 204. */
  output?: z.ZodType;
  /** Refusals beyond those that any endpoint can give. */
  errors?: readonly ErrorCode[];
  /** A suspended account keeps this right. */
  whileSuspended?: true;
  /** Answers 201. */
  creates?: true;
  /** The body is a multipart `file`. */
  upload?: true;
}

export const defineEndpoints = <const T extends Record<string, Endpoint>>(endpoints: T) =>
  endpoints;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;
type PathParams<E extends Endpoint> = Record<ParamNames<E['path']>, string>;

/** What a client passes: path parameters and input in one object. */
export type Args<E extends Endpoint> = PathParams<E> &
  (E extends { input: z.ZodType } ? z.input<E['input']> : unknown);
/** What a client receives. */
export type Answer<E extends Endpoint> = E extends { output: z.ZodType }
  ? z.input<E['output']>
  : void;

/** The server's view of the same two: validated, with instants as `Date`s. */
export type ParsedArgs<E extends Endpoint> = PathParams<E> &
  (E extends { input: z.ZodType } ? z.output<E['input']> : unknown);
export type Result<E extends Endpoint> = E extends { output: z.ZodType }
  ? z.output<E['output']>
  : void;

export const pathParamNames = (endpoint: Endpoint) =>
  (endpoint.path.match(/:\w+/g) ?? []).map((name) => name.slice(1));

/** Lays a call out as an HTTP request, in the shape that axios takes. */
export function toRequest<E extends Endpoint>(endpoint: E, args?: Args<E>) {
  const input: Record<string, unknown> = { ...args };
  const url = endpoint.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(input[name]);
    delete input[name];
    return encodeURIComponent(value);
  });
  const isRead = endpoint.method === 'GET';
  return {
    method: endpoint.method,
    url,
    params: isRead ? input : undefined,
    data: !isRead && endpoint.input ? input : undefined,
  };
}
