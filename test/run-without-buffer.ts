/** Runs `task` with the globals of Hermes, which has `HermesInternal` and no `Buffer`. */
export function runWithoutBuffer(task) {
  const nodeBuffer = Object.getOwnPropertyDescriptor(globalThis, 'Buffer');
  Object.defineProperty(globalThis, 'Buffer', { value: undefined, configurable: true });
  globalThis.HermesInternal = {};
  try {
    return task();
  } finally {
    Object.defineProperty(globalThis, 'Buffer', nodeBuffer);
    delete globalThis.HermesInternal;
  }
}
