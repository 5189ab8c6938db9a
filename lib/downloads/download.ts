import { z } from 'zod';

export const downloadSchema = z.object({
  audioId: z.string(),
  /** The sha256 of the track when the record was created. A different one invalidates the file. */
  sha256: z.string(),
  /** A track without a record is in the state "none". */
  state: z.enum(['queued', 'downloading', 'paused', 'done', 'failed']),
  progress: z.number().min(0).max(1),
  /** Relative to the document directory, whose absolute path changes between iOS app updates. */
  localPath: z.string().nullable(),
  error: z
    .enum(['network', 'timeout', 'notFound', 'server', 'checksum', 'diskFull', 'storage'])
    .nullable(),
  updatedAt: z.iso.datetime(),
});

export type Download = z.infer<typeof downloadSchema>;
export type DownloadError = NonNullable<Download['error']>;
