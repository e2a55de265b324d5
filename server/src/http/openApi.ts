import swagger from '@fastify/swagger';
import {accountSchema, conditionSchema, errorReplySchema, itemSchema} from '@hayamimi/core';
import type {FastifyInstance} from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import {z} from 'zod';

const schemaRegistry = z
  .registry<{id?: string}>()
  .add(accountSchema, {id: 'Account'})
  .add(conditionSchema, {id: 'Condition'})
  .add(itemSchema, {id: 'Item'})
  .add(errorReplySchema, {id: 'Error'});

const SECURITY: Record<string, Record<string, string[]>[]> = {
  public: [],
  phone: [{phoneToken: []}],
  anyone: [{phoneToken: []}, {consoleCookie: []}],
};

/** Describes the routes that are added after it, at `/v1/openapi.json`. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  const toJsonSchema = createJsonSchemaTransform({schemaRegistry});
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Hayamimi API', version: '1'},
      components: {
        securitySchemes: {
          phoneToken: {type: 'http', scheme: 'bearer'},
          consoleCookie: {type: 'apiKey', in: 'cookie', name: 'hayamimi_session'},
        },
      },
    },
    transform(input) {
      const endpoint = input.route.config?.endpoint;
      if (!endpoint) {
        return {url: input.url, schema: {hide: true}};
      }
      const {url, schema} = toJsonSchema(input);
      const consumes = endpoint.bodyType && [endpoint.bodyType];
      return {url, schema: {...schema, consumes, security: SECURITY[endpoint.access ?? 'anyone']}};
    },
    transformObject: createJsonSchemaTransformObject({schemaRegistry}),
  });
  app.get('/v1/openapi.json', async () => app.swagger());
}
