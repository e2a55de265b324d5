import {errorReplySchema, type Endpoint, type ParsedRequestOf, type ReplyOf} from '@hayamimi/core';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {z} from 'zod';
import type {Session} from '../accounts/sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
  interface FastifyRequest {
    session: Session | null;
  }
}

type Call<E extends Endpoint> = ParsedRequestOf<E> & {
  session: E extends {access: 'public'} ? null : Session;
  request: FastifyRequest;
  reply: FastifyReply;
};

const ofType = (mediaType: string | undefined, schema: z.ZodType) =>
  mediaType ? {content: {[mediaType]: {schema}}} : schema;

/** Serves an endpoint. The handler runs after authentication and validation. */
export function route<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handle: (call: Call<E>) => Promise<ReplyOf<E>>,
  options: {bodyLimit?: number} = {},
): void {
  const {params, query, body, reply: replySchema, replyType} = endpoint;
  app.route({
    ...options,
    method: endpoint.method,
    url: endpoint.path,
    config: {endpoint},
    schema: {
      summary: endpoint.summary,
      ...(params && {params}),
      ...(query && {querystring: query}),
      ...(body && {body}),
      response: {
        ...(replySchema ? {200: ofType(replyType, replySchema)} : {204: z.undefined()}),
        default: errorReplySchema,
      },
    },
    async handler(request, reply) {
      const {session} = request;
      const parts = {params: request.params, query: request.query, body: request.body};
      const result = await handle({...parts, session, request, reply} as unknown as Call<E>);
      if (replyType) {
        reply.type(`${replyType}; charset=utf-8`);
      }
      return reply
        .code(replySchema ? 200 : 204)
        .header('cache-control', 'no-store')
        .send(result);
    },
  });
}
