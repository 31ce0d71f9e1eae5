import type { SkinModel } from './skin-model.js';

export function createSkinModel(_options: { workerCount: number; queueLimit: number }): SkinModel {
  return {
    start: () => Promise.resolve(),
    analyze: () => Promise.reject(new Error('The skin model has no pipeline.')),
    stop: () => Promise.resolve(),
  };
}
