import sharp from 'sharp';

export function createPhoto({ width = 80, height = 100, color = '#c24608' } = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}
