import { extname } from 'node:path';
import { PooledSkinModel, type PoolSize } from './pooled-skin-model.js';
import type { SkinModel } from './skin-model.js';

export function createSkinModel(size: PoolSize): SkinModel {
  // A worker thread does not inherit a test runner's TypeScript support, so it needs the loader
  // whenever the server runs from source.
  const extension = extname(import.meta.url);
  return new PooledSkinModel(size, {
    filename: new URL(`./worker${extension}`, import.meta.url).href,
    execArgv: extension === '.ts' ? ['--import', '@swc-node/register/esm-register'] : [],
  });
}
