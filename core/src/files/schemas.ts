import * as z from 'zod';

/** Widths, in pixels, at which the server resizes images. */
export const IMAGE_WIDTHS = [160, 320, 640, 1280, 2048] as const;

export const FILE_KINDS = ['image', 'pdf', 'data'] as const;

export const storedFileSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(FILE_KINDS),
  contentType: z.string(),
  size: z.number().int(),
  /** Pixel size of an image. */
  width: z.number().nullable(),
  height: z.number().nullable(),
  /** Displayed size, in points, of each page of a PDF. */
  pages: z
    .array(z.object({ width: z.number(), height: z.number() }))
    .nullable(),
  createdAt: z.string(),
});

export type FileKind = (typeof FILE_KINDS)[number];
export type ImageWidth = (typeof IMAGE_WIDTHS)[number];
export type StoredFile = z.infer<typeof storedFileSchema>;
