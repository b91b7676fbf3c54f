import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import type { PhotoInput } from './validation';

// sharp passes the samples of an HDR AVIF file through unchanged, which looks grey and flat as sRGB.

type Vector = [number, number, number];

/** Code points of ITU-T H.273. */
const PQ_TRANSFER = 16;
const BT2020_PRIMARIES = 9;

const PQ_PEAK_NITS = 10_000;
const REFERENCE_WHITE_NITS = 203;
const CHUNK_BYTES = 20_000 * 3;

const IDENTITY_MATRIX: Vector[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];
const BT2020_TO_SRGB_MATRIX: Vector[] = [
  [1.6605, -0.5876, -0.0728],
  [-0.1246, 1.1329, -0.0083],
  [-0.0182, -0.1006, 1.1187],
];

/** The linear light of each 8-bit PQ sample (SMPTE ST 2084), where 1 is reference white. */
const LIGHT_BY_SAMPLE = Array.from({ length: 256 }, (_, sample) => {
  const power = (sample / 255) ** (1 / 78.84375);
  const fractionOfPeak =
    (Math.max(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power)) ** (1 / 0.1593017578125);
  return (fractionOfPeak * PQ_PEAK_NITS) / REFERENCE_WHITE_NITS;
});

/** Leaves light up to 0.5 unchanged and fits the rest below 1, with a continuous slope. */
const compressHighlights = (light: number) => (light <= 0.5 ? light : 1 - 0.25 / light);

const encodeSrgb = (light: number) =>
  255 * (light <= 0.0031308 ? 12.92 * light : 1.055 * light ** (1 / 2.4) - 0.055);

function convertPqToSrgb(pixels: Buffer, gamutMatrix: Vector[]): Buffer {
  const getLight = (offset: number) => LIGHT_BY_SAMPLE[pixels.readUInt8(offset)] ?? 0;
  const output = new Uint8ClampedArray(pixels.length);
  for (const [channel, [red, green, blue]] of gamutMatrix.entries()) {
    for (let offset = 0; offset < pixels.length; offset += 3) {
      const light = red * getLight(offset) + green * getLight(offset + 1) + blue * getLight(offset + 2);
      output[offset + channel] = encodeSrgb(compressHighlights(light));
    }
  }
  return Buffer.from(output.buffer);
}

/** Converts the decoded RGB `pixels` of an AVIF file to sRGB if its `colr` box declares the PQ transfer function. */
export async function toneMapAvif(input: PhotoInput, pixels: Buffer): Promise<Buffer> {
  const content = typeof input === 'string' ? await readFile(input) : input;
  const boxOffset = content.indexOf('colrnclx');
  // Two big-endian 16-bit code points follow the 8-byte tag. All defined values fit the low byte.
  const [primaries, transfer] = [content[boxOffset + 9], content[boxOffset + 11]];
  if (boxOffset === -1 || transfer !== PQ_TRANSFER) return pixels;

  const gamutMatrix = primaries === BT2020_PRIMARIES ? BT2020_TO_SRGB_MATRIX : IDENTITY_MATRIX;
  const chunks = [];
  for (let offset = 0; offset < pixels.length; offset += CHUNK_BYTES) {
    chunks.push(convertPqToSrgb(pixels.subarray(offset, offset + CHUNK_BYTES), gamutMatrix));
    // Converting a whole photo at once would block the event loop for hundreds of milliseconds.
    await setImmediate();
  }
  return Buffer.concat(chunks);
}
