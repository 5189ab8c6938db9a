import { ConfigModule } from '@nestjs/config';
import { DataSource } from 'typeorm';
import { DatabaseEnvironment, validateEnvironment } from '../config/environment.js';
import { createDataSourceOptions } from './data-source-options.js';

// Loads .env into process.env, as the application does.
await ConfigModule.forRoot();
const { DATABASE_URL } = validateEnvironment(DatabaseEnvironment, process.env);

/** The data source of the TypeORM CLI. */
export default new DataSource(createDataSourceOptions(DATABASE_URL));
