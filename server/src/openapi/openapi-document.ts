import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../app.module.js';

export const OPENAPI_FILE_URL = new URL('../../openapi.json', import.meta.url);

export async function createOpenApiDocument(): Promise<OpenAPIObject> {
  // Preview mode instantiates no provider, so it needs no environment and no database.
  const app = await NestFactory.create(AppModule, { preview: true, logger: ['error'] });
  const config = new DocumentBuilder()
    .setTitle('Toranj media store')
    .setDescription('Stores recitations and serves them with HTTP ranges.')
    .setVersion('1')
    .addBearerAuth({ type: 'http', bearerFormat: 'UPLOAD_TOKEN' })
    .build();
  const document = SwaggerModule.createDocument(app, config, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
  await app.close();
  return document;
}
