import { concatenateBytes } from '../files/byte-arrays';
import type { ByteStream } from './codec-context';

const LINE_FEED = 0x0a;

export interface LineReader {
  /** Resolves to the next line without its line feed, or to null as soon as the line exceeds `maxByteCount`. */
  readLine(maxByteCount: number): Promise<Uint8Array | null>;
  isAtEnd(): Promise<boolean>;
  /** Releases the resources of the stream. */
  close(): Promise<void>;
}

export function createLineReader(stream: ByteStream): LineReader {
  let unreadBytes: Uint8Array = new Uint8Array();

  async function isAtEnd(): Promise<boolean> {
    while (unreadBytes.length === 0) {
      const result = await stream.next();
      if (result.done) return true;
      unreadBytes = result.value;
    }
    return false;
  }

  async function readLine(maxByteCount: number): Promise<Uint8Array | null> {
    const parts: Uint8Array[] = [];
    let byteCount = 0;
    let endIndex = -1;
    while (endIndex === -1 && !(await isAtEnd())) {
      endIndex = unreadBytes.indexOf(LINE_FEED);
      const part = endIndex === -1 ? unreadBytes : unreadBytes.subarray(0, endIndex);
      unreadBytes = unreadBytes.subarray(part.length + 1);
      parts.push(part);
      byteCount += part.length;
      if (byteCount > maxByteCount) return null;
    }
    return concatenateBytes(parts);
  }

  async function close(): Promise<void> {
    await stream.return();
  }

  return { readLine, isAtEnd, close };
}
