import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { Scene } from './scene';

export function loadScenes(): Scene[] {
  const requireModule = createRequire(__filename);
  return readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith('.scenes.ts'))
    .flatMap((fileName) => (requireModule(`./${fileName}`) as { scenes: Scene[] }).scenes);
}
