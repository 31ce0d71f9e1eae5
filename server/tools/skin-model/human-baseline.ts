import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { Human } from '@vladmandic/human';
import type * as Tfjs from '@tensorflow/tfjs-core';
import { getHumanDirectory } from '../../src/skin-model/face/face-networks.js';
import { decodePhoto } from '../../src/skin-model/image/decode-photo.js';

const MODEL_SCHEME = 'human-model://';

/**
 * Returns a function that decodes a JPEG and runs Human's default face pipeline on it: detector,
 * mesh, iris, emotion and description. Body, hand and gesture models are off, as is frame caching.
 */
export async function loadHumanBaseline(): Promise<(photo: Uint8Array) => Promise<void>> {
  // The package does not export its wasm build as a subpath.
  const require = createRequire(import.meta.url);
  const directory = getHumanDirectory();
  const library = require(join(directory, 'dist/human.node-wasm.js')) as { Human: typeof Human };
  const tf = require('@tensorflow/tfjs-core') as typeof Tfjs;

  // Human loads models with fetch, which cannot read files. The router's type omits `null`.
  const routeModel = (url: string | string[]) => {
    if (typeof url !== 'string' || !url.startsWith(MODEL_SCHEME)) return null;
    const path = join(directory, 'models', url.slice(MODEL_SCHEME.length));
    return {
      load: async () => {
        const topology = JSON.parse(await readFile(path, 'utf8')) as Tfjs.io.ModelJSON;
        const weights = new Uint8Array(await readFile(path.replace(/json$/, 'bin')));
        return tf.io.getModelArtifactsForJSONSync(
          topology,
          tf.io.getWeightSpecs(topology.weightsManifest),
          weights.buffer,
        );
      },
    };
  };
  tf.io.registerLoadRouter(routeModel as Parameters<typeof tf.io.registerLoadRouter>[0]);

  const disabled = { enabled: false };
  const human = new library.Human({
    backend: 'wasm',
    wasmPath: join(require.resolve('@tensorflow/tfjs-backend-wasm'), '../'),
    modelBasePath: MODEL_SCHEME,
    cacheSensitivity: 0,
    body: disabled,
    hand: disabled,
    gesture: disabled,
  });
  await human.load();

  return async (photo) => {
    const image = await decodePhoto(photo);
    if (typeof image === 'string') throw new Error(`The benchmark photo is undecodable: ${image}.`);
    const input = tf.tensor4d(new Float32Array(image.data), [1, image.height, image.width, 3]);
    const { face } = await human.detect(input);
    input.dispose();
    if (!face[0]?.embedding?.length) throw new Error("Human's pipeline did not describe a face.");
  };
}
