import { z } from 'zod';
import type { MediaStore } from './media-store-client';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const environmentSchema = z.object({
  EXPO_PUBLIC_MEDIA_URL: z
    .url({
      protocol: /^https?$/,
      abort: true,
      error: "Set EXPO_PUBLIC_MEDIA_URL to the media store's address",
    })
    .refine(isSecureUrl, 'EXPO_PUBLIC_MEDIA_URL must use https, because requests carry the token'),
  UPLOAD_TOKEN: z
    .string("Set UPLOAD_TOKEN to the media store's token")
    .trim()
    .regex(/^[!-~]+$/),
});

/** Reads the store's address and token, or throws an error that names each invalid variable. */
export function readMediaStoreConfig(environment: Record<string, string | undefined>): MediaStore {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(error.issues.map((issue) => issue.message).join('\n'));
  return { mediaUrl: data.EXPO_PUBLIC_MEDIA_URL, uploadToken: data.UPLOAD_TOKEN };
}

function isSecureUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname);
}
