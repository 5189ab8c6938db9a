import { Controller, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import {
  HealthCheck,
  type HealthCheckResult,
  HealthCheckService,
  HealthIndicatorService,
} from '@nestjs/terminus';
import { DataSource, MigrationExecutor } from 'typeorm';
import { MediaDirectoryService } from '../audio/media-directory.service.js';

const CHECK_TIMEOUT_MS = 1_000;

@Controller('health')
export class HealthController {
  constructor(
    private readonly healthCheckService: HealthCheckService,
    private readonly indicatorService: HealthIndicatorService,
    private readonly dataSource: DataSource,
    private readonly mediaDirectory: MediaDirectoryService,
  ) {}

  @Get()
  @HealthCheck()
  @ApiOperation({ summary: 'Check the database, its migrations and the media directory' })
  checkHealth(): Promise<HealthCheckResult> {
    return this.healthCheckService.check([
      this.indicatorService
        .check('database')
        .attempt(() => this.assertDatabaseMigrated())
        .withTimeout(CHECK_TIMEOUT_MS),
      this.indicatorService
        .check('mediaDirectory')
        .attempt(() => this.mediaDirectory.assertReadable())
        .withTimeout(CHECK_TIMEOUT_MS),
    ]);
  }

  private async assertDatabaseMigrated(): Promise<void> {
    const pendingMigrations = await new MigrationExecutor(this.dataSource).getPendingMigrations();
    if (pendingMigrations.length > 0) {
      const names = pendingMigrations.map(({ name }) => name).join(', ');
      throw new Error(`Pending migrations: ${names}. Run "npm run migration:run".`);
    }
  }
}
