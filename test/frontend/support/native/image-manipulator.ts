// Stands in for expo-image-manipulator. Like the native module, it rejects a crop outside the image.
import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import sharp, { type Sharp } from 'sharp';

export const SaveFormat = { JPEG: 'jpeg' };

async function createImageRef(content: Buffer) {
  const { width, height } = await sharp(content).metadata();
  let isReleased = false;
  return {
    width,
    height,
    release() {
      isReleased = true;
    },
    async saveAsync({ format }: { format: 'jpeg' }) {
      const file = new File(Paths.cache, `${randomUUID()}.${format}`);
      file.write(await sharp(content).toFormat(format).toBuffer());
      if (isReleased) throw new Error('The image was released before saveAsync finished.');
      return { uri: file.uri, width, height };
    },
  };
}

function createContext(uri: string) {
  const transformers = [(image: Sharp) => image.autoOrient()];
  const context = {
    crop({ originX: left, originY: top, width, height }: any) {
      transformers.push((image) => image.extract({ left, top, width, height }));
      return context;
    },
    resize(size: { width?: number; height?: number }) {
      transformers.push((image) => image.resize({ ...size, fit: 'fill' }));
      return context;
    },
    async renderAsync() {
      let content = Buffer.from(await new File(uri).bytes());
      for (const transform of transformers) content = await transform(sharp(content)).toBuffer();
      return createImageRef(content);
    },
    release: () => undefined,
  };
  return context;
}

export const ImageManipulator = { manipulate: createContext };
