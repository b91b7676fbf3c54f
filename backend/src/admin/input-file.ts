import { createReadStream } from 'node:fs';
import { Duplex, pipeline } from 'node:stream';
import { TextDecoderStream } from 'node:stream/web';
import { createGunzip } from 'node:zlib';

const REASON_BY_ERROR_CODE: Record<string, string> = {
  ENOENT: 'the file does not exist',
  EISDIR: 'it is a directory',
  Z_DATA_ERROR: 'its name ends in .gz, but it is not valid gzip data',
  Z_BUF_ERROR: 'the gzip data is truncated',
  ERR_ENCODING_INVALID_ENCODED_DATA:
    'it is not UTF-8 text. Save it as UTF-8, or unzip it if it is an archive',
};

/** Streams a UTF-8 file, gzipped if its name ends in .gz, through `parsers` and yields their output. */
export async function* parseFile<Item>(filePath: string, parsers: Duplex[]): AsyncGenerator<Item> {
  const streams = [
    createReadStream(filePath),
    ...(/\.gz$/i.test(filePath) ? [createGunzip()] : []),
    Duplex.fromWeb(new TextDecoderStream('utf-8', { fatal: true })),
    ...parsers,
  ];
  try {
    // An error in any stream destroys the last one, so the iteration throws it and the callback has nothing to do.
    yield* pipeline(streams, () => undefined) as Duplex;
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot read ${filePath}: ${REASON_BY_ERROR_CODE[code] ?? message}.`, { cause: error });
  }
}
