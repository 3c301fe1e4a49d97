import swagger from '@fastify/swagger';
import { APP_NAME } from '@overlap/domain';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { errorResponseSchema } from './api-error.ts';
import type { App } from './route-types.ts';

export async function registerOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: `${APP_NAME} API`, version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) => {
      const access = document.route.config?.access ?? 'member';
      const schema = {
        ...document.schema,
        'x-access': access,
        security: access === 'public' || access === 'signed_url' ? [] : [{ session: [] }],
        response: Object.assign({ default: errorResponseSchema }, document.schema?.response),
      };
      return jsonSchemaTransform({ ...document, schema });
    },
    transformObject: jsonSchemaTransformObject,
  });

  app.get('/openapi.json', { config: { access: 'public' } }, () => app.swagger());
}
