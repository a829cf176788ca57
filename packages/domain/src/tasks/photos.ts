import { z } from 'zod';
import { id } from '../fields';
import { waitedMs } from './taps';

export const maxPhotosPerTask = 20;
const maxPhotoBytes = 700_000;
const maxThumbnailBytes = 40_000;

const picture = (maxBytes: number) =>
  z
    .string()
    .min(1)
    .max(Math.ceil(maxBytes / 3) * 4, { error: 'photo_too_large', abort: true })
    .check(z.base64());

export const newPhoto = z.object({
  id: id.optional(),
  upload: z.object({
    base64: picture(maxPhotoBytes),
    /** Without one, the photo serves as its own thumbnail. */
    thumbnail: picture(maxThumbnailBytes).optional(),
  }),
  waitedMs,
});

const photoSizes = ['thumbnail', 'full'] as const;
export type PhotoSize = (typeof photoSizes)[number];

export const photoQuery = z.object({ size: z.enum(photoSizes).default('full') });

/** `uri` is a `data:` address that holds the picture. */
export const pictureSchema = z.object({ id: z.string(), uri: z.string() });
