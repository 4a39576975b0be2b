import { blobAt } from './files.web';

// The image library's web build resizes in JavaScript and cannot read HEIC, so the preview uses a canvas.
function draw(source, { rotation = 0, crop = { top: 0, height: source.height }, width = source.width }) {
  const height = Math.max(1, Math.round((crop.height * width) / source.width));
  const canvas = rotation % 180 ? new OffscreenCanvas(height, width) : new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((rotation * Math.PI) / 180);
  context.drawImage(source, 0, crop.top, source.width, crop.height, -width / 2, -height / 2, width, height);
  return canvas;
}

const pictureOf = (source) => ({
  width: source.width,
  height: source.height,
  extension: 'jpg',
  derive: async (changes) => pictureOf(draw(source, changes)),
  async encode(quality) {
    const blob = await source.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
    return new Uint8Array(await blob.arrayBuffer());
  },
  release: () =>
    source instanceof ImageBitmap ? source.close() : Object.assign(source, { width: 0, height: 0 }),
});

export async function openPicture(path, mimeType) {
  const blob = await blobAt(path);
  if (mimeType !== 'image/heic') return pictureOf(await createImageBitmap(blob));
  const { heicTo } = await import('heic-to');
  return pictureOf(await heicTo({ blob, type: 'bitmap' }));
}
