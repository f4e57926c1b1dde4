import { BackupError } from '../../domain/backup/backup-error';
import type { Services } from '../services';
import { yieldToEventLoop } from '../yield-to-event-loop';

const TIME_SLICE_MS = 8;

export type ByteStream = AsyncGenerator<Uint8Array, void>;

export interface OperationOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** What every stage of one read or write shares. */
export interface CodecContext extends Pick<Services, 'cryptography' | 'fileStorage'> {
  /** Yields to the event loop when the time slice is used up, and rejects when the operation is aborted. */
  checkpoint: () => Promise<void>;
  reportProgress: (fraction: number) => void;
}

export function createCodecContext(
  { clock, cryptography, fileStorage }: Services,
  { signal, onProgress }: OperationOptions = {},
): CodecContext {
  let sliceStartMs = clock.getMonotonicMs();
  return {
    cryptography,
    fileStorage,
    async checkpoint() {
      if (clock.getMonotonicMs() - sliceStartMs >= TIME_SLICE_MS) {
        await yieldToEventLoop();
        sliceStartMs = clock.getMonotonicMs();
      }
      if (signal?.aborted) throw new BackupError('cancelled', 'signal was aborted');
    },
    reportProgress: (fraction) => onProgress?.(Math.min(fraction, 1)),
  };
}
