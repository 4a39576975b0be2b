import { File } from 'expo-file-system';
import sharp from 'sharp';
import { cached, phone } from '../phone';

export const SaveFormat = { JPEG: 'jpeg' };

async function imageRefOf(uri) {
  const upright = sharp(Buffer.from(await new File(uri).bytes())).autoOrient();
  const { data, info } = await upright.raw().toBuffer({ resolveWithObject: true });
  let isReleased = false;
  phone.liveImages += 1;
  return {
    async saveAsync({ format, compress }) {
      if (isReleased) throw new Error('Cannot use shared object that was already released');
      const image = sharp(data, { raw: info }).toFormat(format, { quality: Math.round(compress * 100) });
      return { uri: cached('ImageManipulator', await image.toBuffer()) };
    },
    release() {
      isReleased = true;
      phone.liveImages -= 1;
    },
  };
}

/** Both platforms turn a file upright on loading, and report a failure only on rendering. */
export const ImageManipulator = {
  manipulate: (uri) => ({ renderAsync: () => imageRefOf(uri), release() {} }),
};
