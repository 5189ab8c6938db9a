import { Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { APP_FILTER } from '@nestjs/core';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AudioModule } from './audio/audio.module.js';
import { type Environment, environmentConfig } from './config/environment.js';
import { createDataSourceOptions } from './database/data-source-options.js';
import { HealthModule } from './health/health.module.js';
import { AllExceptionsFilter } from './http/all-exceptions.filter.js';
import { ShutdownService } from './http/shutdown.service.js';

@Module({
  imports: [
    ConfigModule.forRoot({ isGlobal: true, load: [environmentConfig] }),
    TypeOrmModule.forRootAsync({
      inject: [environmentConfig.KEY],
      useFactory: (environment: Environment) => createDataSourceOptions(environment.DATABASE_URL),
    }),
    AudioModule,
    HealthModule,
  ],
  providers: [ShutdownService, { provide: APP_FILTER, useClass: AllExceptionsFilter }],
})
export class AppModule {}
