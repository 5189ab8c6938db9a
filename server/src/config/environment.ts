import { registerAs } from '@nestjs/config';
import { type ClassConstructor, plainToInstance } from 'class-transformer';
import { IsIP, IsNotEmpty, IsOptional, IsPort, Matches, validateSync } from 'class-validator';

/** The variables that the migration commands need. */
export class DatabaseEnvironment {
  @Matches(/^postgres(ql)?:\/\//, { message: '$property must be a postgres:// URL' })
  DATABASE_URL: string;
}

export class Environment extends DatabaseEnvironment {
  @IsNotEmpty({ message: '$property must be the path of the directory for audio files' })
  MEDIA_DIRECTORY: string;

  /** Uploads are disabled without it. */
  @IsOptional()
  @Matches(/^[!-~]{32,}$/, {
    message: '$property must be at least 32 ASCII characters, without spaces',
  })
  UPLOAD_TOKEN?: string;

  @IsIP(undefined, { message: '$property must be an IP address' })
  HOST: string = '127.0.0.1';

  @IsPort({ message: '$property must be an integer from 0 to 65535' })
  PORT: string = '3000';
}

/** Throws one error that names each invalid variable. An empty variable counts as unset. */
export function validateEnvironment<Schema extends object>(
  schema: ClassConstructor<Schema>,
  variables: NodeJS.ProcessEnv,
): Schema {
  const nonEmptyEntries = Object.entries(variables).filter(([, value]) => value);
  const environment = plainToInstance(schema, Object.fromEntries(nonEmptyEntries));
  const messages = validateSync(environment, { whitelist: true }).flatMap((error) =>
    Object.values(error.constraints ?? {}),
  );
  if (messages.length > 0) throw new Error(`Invalid environment: ${messages.join('; ')}`);
  return environment;
}

export const environmentConfig = registerAs('environment', () =>
  validateEnvironment(Environment, process.env),
);
