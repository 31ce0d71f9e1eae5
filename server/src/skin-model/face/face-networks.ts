import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import '@tensorflow/tfjs-backend-wasm';
import { type GraphModel, loadGraphModelSync } from '@tensorflow/tfjs-converter';
import * as tf from '@tensorflow/tfjs-core';
import type { RgbImage } from '../image/rgb-image.js';

/**
 * MediaPipe's BlazeFace and Face Mesh, with the weights that `@vladmandic/human` ships. They run
 * without Human's own pipeline, which truncates landmarks to whole pixels and does not level a
 * slightly tilted face; both make scores less repeatable.
 */
export interface FaceNetworks {
  detector: GraphModel<tf.io.IOHandlerSync>;
  mesh: GraphModel<tf.io.IOHandlerSync>;
}

/** The package exports neither its models nor its package.json, only a file in `dist/`. */
export function getHumanDirectory(): string {
  return join(dirname(createRequire(import.meta.url).resolve('@vladmandic/human')), '..');
}

async function loadNetwork(name: string): Promise<GraphModel<tf.io.IOHandlerSync>> {
  const path = join(getHumanDirectory(), 'models', name);
  const topology = JSON.parse(await readFile(`${path}.json`, 'utf8')) as tf.io.ModelJSON;
  // Both networks are convolutional, so the input size that their files declare can be lifted.
  const { node: nodes } = topology.modelTopology as {
    node: { op: string; attr: { shape?: unknown } }[];
  };
  for (const node of nodes) if (node.op === 'Placeholder') delete node.attr.shape;
  const weights = new Uint8Array(await readFile(`${path}.bin`));
  return loadGraphModelSync([topology, weights.buffer]);
}

export async function loadFaceNetworks(): Promise<FaceNetworks> {
  if (!(await tf.setBackend('wasm'))) throw new Error('The tfjs wasm backend failed to load.');
  return { detector: await loadNetwork('blazeface'), mesh: await loadNetwork('facemesh') };
}

/** Runs `network` on `image`, whose samples are mapped in place to the range [inputMin, 1]. */
export function runNetwork(
  network: GraphModel<tf.io.IOHandlerSync>,
  { width, height, data }: RgbImage<Float32Array>,
  inputMin: number,
  outputNames: string[],
): Float32Array[] {
  const gain = (1 - inputMin) / 255;
  for (let index = 0; index < data.length; index++) data[index] = data[index]! * gain + inputMin;
  // tidy() visits every element of what it returns, so it returns the tensors and not their data.
  const outputs = tf.tidy(() =>
    [network.execute(tf.tensor4d(data, [1, height, width, 3]), outputNames)].flat(),
  );
  const values = outputs.map((output) => output.dataSync<'float32'>());
  tf.dispose(outputs);
  return values;
}
