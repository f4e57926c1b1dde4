import { Deflate, Inflate } from 'fflate';

import { BackupError, decodeOrThrow } from '../../domain/backup/backup-error';
import { concatenateBytes, splitBytes } from '../files/byte-arrays';
import type { ByteStream, CodecContext } from './codec-context';

/** Input per synchronous fflate call. It bounds the time of one call, and the output: at most 1,032 times the input. */
const SLICE_BYTE_COUNT = 8 * 1024;
/** `Inflate` copies an incomplete stored block on every call, so a block spans few slices. */
const STORED_BLOCK_BYTE_COUNT = 2 * SLICE_BYTE_COUNT;
/** The largest stored block, with a margin. `Inflate` would buffer data after the final block without limit. */
const MAX_INPUT_WITHOUT_OUTPUT_BYTE_COUNT = 80 * 1024;

/** Yields one raw DEFLATE stream: `compressedInput` at level 6, a sync flush, and `storedInput` at level 0. */
export async function* deflateStreams(
  { checkpoint }: CodecContext,
  compressedInput: Iterable<Uint8Array>,
  storedInput: ByteStream,
): ByteStream {
  const output: Uint8Array[] = [];
  // Without a dictionary, fflate buffers the first 96 KiB and compresses them in one long call.
  const deflate = new Deflate({ level: 6, dictionary: new Uint8Array() }, (bytes) => output.push(bytes));
  for (const bytes of compressedInput) {
    for (const slice of splitBytes(bytes, SLICE_BYTE_COUNT)) {
      deflate.push(slice);
      await checkpoint();
    }
    if (output.length > 0) yield concatenateBytes(output.splice(0));
  }
  deflate.flush(true);
  yield concatenateBytes(output);

  // Level 0 of fflate produces the same blocks, but copies them in a JavaScript loop.
  for await (const bytes of storedInput) {
    const blocks = splitBytes(bytes, STORED_BLOCK_BYTE_COUNT);
    yield concatenateBytes(blocks.flatMap((block) => [buildStoredBlockHeader(block.length, false), block]));
    await checkpoint();
  }
  yield buildStoredBlockHeader(0, true);
}

/** RFC 1951, section 3.2.4: BFINAL and BTYPE 00 padded to a byte, then little-endian LEN and its complement. */
function buildStoredBlockHeader(byteCount: number, isFinal: boolean): Uint8Array {
  return Uint8Array.of(Number(isFinal), byteCount, byteCount >> 8, ~byteCount, ~byteCount >> 8);
}

export async function* inflateStream({ checkpoint }: CodecContext, input: ByteStream): ByteStream {
  const output: Uint8Array[] = [];
  const inflate = new Inflate((bytes) => bytes.length > 0 && output.push(bytes));
  let inputWithoutOutputByteCount = 0;
  for await (const bytes of input) {
    for (const slice of splitBytes(bytes, SLICE_BYTE_COUNT)) {
      decodeOrThrow('DEFLATE stream', () => inflate.push(slice));
      inputWithoutOutputByteCount = output.length > 0 ? 0 : inputWithoutOutputByteCount + slice.length;
      if (inputWithoutOutputByteCount > MAX_INPUT_WITHOUT_OUTPUT_BYTE_COUNT) {
        throw new BackupError('undecryptable', `${inputWithoutOutputByteCount} bytes of DEFLATE input gave no output`);
      }
      for (const outputBytes of output.splice(0)) yield outputBytes;
      await checkpoint();
    }
  }
}
