import { withoutMetadata } from '../../utils/jpeg';

/** Runs `work` on a picture and then frees it, since one photo takes about 50 MB decoded. */
export async function using(opening, work) {
  const picture = await opening;
  try {
    return await work(picture);
  } finally {
    picture.release();
  }
}

// iOS writes an EXIF block of its own into every JPEG that it saves.
export async function encodeClean(picture, quality) {
  const bytes = await picture.encode(quality);
  return picture.extension === 'jpg' ? withoutMetadata(bytes) : bytes;
}
