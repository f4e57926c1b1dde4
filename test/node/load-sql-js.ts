import { createRequire } from 'node:module';
import path from 'node:path';

import type { InitSqlJsStatic, SqlJsStatic } from 'sql.js';

/** Benchmarks run under `node --jitless`, which has no WebAssembly, so they load the asm.js build. */
export function loadSqlJs(): Promise<SqlJsStatic> {
  const moduleName = typeof WebAssembly === 'undefined' ? 'sql.js/dist/sql-asm-memory-growth.js' : 'sql.js';
  const initSqlJs = createRequire(path.resolve('package.json'))(moduleName) as InitSqlJsStatic;
  return initSqlJs();
}
