import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from './app.module.js';
import { type Environment, environmentConfig } from './config/environment.js';
import { APP_OPTIONS, configureHttp } from './http/configure-http.js';

const app = await NestFactory.create<NestExpressApplication>(AppModule, APP_OPTIONS);
configureHttp(app);
app.enableShutdownHooks();

const { PORT, HOST } = app.get<Environment>(environmentConfig.KEY);
await app.listen(PORT, HOST);
