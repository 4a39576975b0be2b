import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { cached, phone } from '../phone';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

async function imageRefOf(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  let isReleased = false;
  function pixels() {
    if (isReleased) throw new Error('Cannot use shared object that was already released');
    return sharp(data, { raw: info });
  }
  phone.liveImages += 1;
  return {
    pixels,
    width: info.width,
    height: info.height,
    /** JPEG turns clear areas black, and iOS adds an EXIF block of its own. */
    async saveAsync({ format, compress }) {
      const jpeg = () =>
        pixels()
          .flatten({ background: 'black' })
          .jpeg({ quality: Math.round(compress * 100) });
      const image = format === SaveFormat.PNG ? pixels().png() : jpeg();
      const bytes = await (Platform.OS === 'ios' ? image.withExif({ IFD0: {} }) : image).toBuffer();
      return { uri: cached('ImageManipulator', bytes) };
    },
    release() {
      isReleased = true;
      phone.liveImages -= 1;
    },
  };
}

/** Both platforms turn a file upright on loading, and report a failure only on rendering. */
function manipulate(source) {
  const steps = [];
  const load = () =>
    typeof source === 'string'
      ? sharp(Buffer.from(new File(source).bytesSync())).autoOrient()
      : source.pixels();
  return {
    rotate: (degrees) => steps.push((image) => image.rotate(degrees)),
    crop: ({ originX, originY, ...size }) =>
      steps.push((image) => image.extract({ left: originX, top: originY, ...size })),
    resize: ({ width }) => steps.push((image) => image.resize(width)),
    renderAsync: async () => imageRefOf(steps.reduce((image, step) => step(image), load())),
    release() {},
  };
}

export const ImageManipulator = { manipulate };
