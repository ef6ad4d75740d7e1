import type { App } from './route';

export function createOpenApiDocument(app: App): ReturnType<App['getOpenAPI31Document']> {
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearerToken', {
    type: 'http',
    scheme: 'bearer',
  });
  return app.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Triplicate API', version: '1.2.0' },
  });
}
