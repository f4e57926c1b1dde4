export function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns consecutive views of `bytes`, each at most `maxByteCount` long. */
export function splitBytes(bytes: Uint8Array, maxByteCount: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / maxByteCount) }, (_, index) =>
    bytes.subarray(index * maxByteCount, (index + 1) * maxByteCount),
  );
}
