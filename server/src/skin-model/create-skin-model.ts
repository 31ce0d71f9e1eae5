import { resolveWorker } from '../common/resolve-worker.js';
import { PooledSkinModel, type PoolSize } from './pooled-skin-model.js';
import type { SkinModel } from './skin-model.js';

export function createSkinModel(size: PoolSize): SkinModel {
  return new PooledSkinModel(size, resolveWorker('worker', import.meta.url));
}
