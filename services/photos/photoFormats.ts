import type { JpegFormat, PhotoFile } from '../../device/photoFiles';

export const PHOTO_FORMATS = {
  full: { maxEdgePx: 1600, quality: 0.7 },
  report: { maxEdgePx: 640, quality: 0.6 },
  thumbnail: { maxEdgePx: 240, quality: 0.7 },
} satisfies Record<string, JpegFormat>;

export type PhotoSize = keyof typeof PHOTO_FORMATS;

/** The file of a photo that userId took on this phone. */
export function getOriginalFile(userId: string, photoKey: string): PhotoFile {
  return { directory: 'documents', name: `${userId}-${photoKey}.jpg` };
}

/** The name includes userId, so no account reads what another one downloaded. */
export function getCachedFile(userId: string, photoKey: string, size: PhotoSize): PhotoFile {
  return { directory: 'cache', name: `${userId}-${photoKey}-${size}.jpg` };
}
