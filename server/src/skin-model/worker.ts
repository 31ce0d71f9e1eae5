import { analyzePhoto } from './analyze-photo.js';
import { loadFaceNetworks } from './face/face-networks.js';
import type { WorkerTask } from './pooled-skin-model.js';
import type { SkinModelResult } from './skin-model.js';

// Piscina starts no task on a worker until this module has finished loading.
const networks = await loadFaceNetworks();

export default async function handleTask(task: WorkerTask): Promise<SkinModelResult | null> {
  return Atomics.load(task.abortFlag, 0) === 1 ? null : analyzePhoto(networks, task.photo);
}
