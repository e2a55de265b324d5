import type {z} from 'zod';

/** One API call, declared once for the server's routes, the clients and the OpenAPI document. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  /** Who may call it. By default, any signed-in phone or console. */
  access?: 'public' | 'phone';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Media types, where they are not JSON. */
  bodyType?: 'text/csv';
  replyType?: 'text/csv';
  /** Without one, the reply is 204. */
  reply?: z.ZodType;
}

export const endpoint = <const Definition extends Endpoint>(definition: Definition) => definition;

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RequestOf<E extends Endpoint> = {[P in Part & keyof E]: z.input<E[P]>};

/** What the server's handler receives, after validation. */
export type ParsedRequestOf<E extends Endpoint> = {[P in Part & keyof E]: z.output<E[P]>};

export type ReplyOf<E extends Endpoint> = E extends {reply: z.ZodType}
  ? z.output<E['reply']>
  : void;
