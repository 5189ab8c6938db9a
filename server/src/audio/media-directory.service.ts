import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { type Environment, environmentConfig } from '../config/environment.js';

/** Far above the request timeout, so an older file belongs to no upload on any instance. */
const MAX_TEMPORARY_FILE_AGE_MS = 24 * 60 * 60_000;

/** The files under MEDIA_DIRECTORY. Each object is one file, named by its objectKey. */
@Injectable()
export class MediaDirectoryService implements OnModuleInit {
  readonly rootDirectory: string;
  /** On the same volume as the objects, so that publishing is an atomic rename. */
  private readonly temporaryDirectory: string;

  constructor(@Inject(environmentConfig.KEY) environment: Environment) {
    this.rootDirectory = path.resolve(environment.MEDIA_DIRECTORY);
    this.temporaryDirectory = path.join(this.rootDirectory, '.uploads');
  }

  async onModuleInit(): Promise<void> {
    await mkdir(this.temporaryDirectory, { recursive: true });
    await this.removeExpiredTemporaryFiles();
  }

  /** Runs `task` with an unused path, then removes the file unless `task` has published it. */
  async withTemporaryFile<Result>(
    task: (temporaryPath: string) => Promise<Result>,
  ): Promise<Result> {
    const temporaryPath = path.join(this.temporaryDirectory, `${Date.now()}-${randomUUID()}`);
    try {
      return await task(temporaryPath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  /** Streams `content` to the disk and returns its sha256. */
  async writeTemporaryFile(temporaryPath: string, content: AsyncIterable<Buffer>): Promise<string> {
    const hash = createHash('sha256');
    async function* hashChunks(): AsyncIterable<Buffer> {
      for await (const chunk of content) {
        hash.update(chunk);
        yield chunk;
      }
    }
    await writeFile(temporaryPath, hashChunks(), { flush: true });
    return hash.digest('hex');
  }

  async publishFile(temporaryPath: string, objectKey: string): Promise<void> {
    await rename(temporaryPath, path.join(this.rootDirectory, objectKey));
  }

  /** A killed process leaves its temporary files. Each name starts with its creation time. */
  private async removeExpiredTemporaryFiles(): Promise<void> {
    for (const fileName of await readdir(this.temporaryDirectory)) {
      if (Date.now() - Number.parseInt(fileName, 10) > MAX_TEMPORARY_FILE_AGE_MS) {
        await rm(path.join(this.temporaryDirectory, fileName), { force: true });
      }
    }
  }
}
