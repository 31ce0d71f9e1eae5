import { SkinModel } from '../../src/skin-model/skin-model.js';
import { uploadPhoto } from './analyses.js';
import type { TestUser } from './users.js';

/** Returns the reading that the uploaded bytes hold as JSON. */
export class EchoSkinModel extends SkinModel {
  async start() {}
  async stop() {}
  async analyze(photo) {
    return { status: 'measured', reading: JSON.parse(Buffer.from(photo).toString()) };
  }
}

/** Posts a photo for which `EchoSkinModel` returns `reading`. */
export function uploadReading(user: TestUser, reading: object) {
  return uploadPhoto(user, Buffer.from(JSON.stringify(reading)));
}
