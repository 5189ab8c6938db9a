import { Module } from '@nestjs/common';
import { TerminusModule } from '@nestjs/terminus';
import { AudioModule } from '../audio/audio.module.js';
import { HealthController } from './health.controller.js';

@Module({ imports: [TerminusModule, AudioModule], controllers: [HealthController] })
export class HealthModule {}
