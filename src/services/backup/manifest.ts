import { z } from 'zod';

import { SCHEMA_VERSION } from '@/db/records';
import { BackupError } from '@/domain/backup';
import { IMAGE_DIRECTORY } from '@/domain/document';

/** One file directly inside the image directory, so a backup can name no other file of the app. */
export const imagePathsSchema = z.array(
  z.string().regex(new RegExp(`^${IMAGE_DIRECTORY}/[\\w-]+\\.\\w+$`)),
);

const versionSchema = z.object({ schemaVersion: z.int().positive() });

const manifestSchema = versionSchema.extend({
  createdAt: z.iso.datetime(),
  chunks: z.array(z.object({ table: z.string(), columns: z.array(z.string()) })),
  imagePaths: imagePathsSchema,
});

/** The first frame. One frame follows for each chunk, then one for each image. */
export type Manifest = z.infer<typeof manifestSchema>;

export function parseManifest(json: string): Manifest {
  const value: unknown = JSON.parse(json);
  // The version is read first, because a newer release may have changed the other fields.
  if (versionSchema.parse(value).schemaVersion > SCHEMA_VERSION) {
    throw new BackupError('newer_version');
  }
  return manifestSchema.parse(value);
}
