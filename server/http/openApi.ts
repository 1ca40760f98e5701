// The OpenAPI document, generated from the routes' zod schemas.
import { refusalSchema } from '@core/records/sync';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { version } from '../../package.json';
import type { Feature } from '../context';
import { PUBLIC } from './access';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** For the document, where the handler reads and checks the body itself. */
    documentedBody?: z.ZodType;
  }
}

export const describeApi: Feature = async (app) => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Furniture costing API', version },
      components: {
        securitySchemes: {
          account: { type: 'http', scheme: 'bearer', description: 'From POST /auth/verify.' },
          supplier: { type: 'http', scheme: 'bearer', description: 'The SUPPLIER_TOKEN setting.' },
        },
      },
    },
    transform(document) {
      const { schema = {}, route } = document;
      const { access = 'account', documentedBody = schema.body } = route.config ?? {};
      return jsonSchemaTransform({
        ...document,
        schema: {
          tags: [route.url.split('/')[1] ?? ''],
          ...schema,
          body: documentedBody,
          response: { ...(schema.response as object), '4xx': refusalSchema },
          security: access === 'public' ? [] : [{ [access]: [] }],
        },
      });
    },
  });
  app.get('/openapi.json', { config: PUBLIC, schema: { hide: true } }, () => app.swagger());
};
