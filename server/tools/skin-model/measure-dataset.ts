import { readFile } from 'node:fs/promises';
import { measurePhoto } from '../../src/skin-model/analyze-photo.js';
import { loadFaceNetworks } from '../../src/skin-model/face/face-networks.js';
import type { RawMeasurements } from '../../src/skin-model/metrics/measure-skin.js';
import { locateFace } from './alter-photo.js';
import { type AlterationKind, ALTERATIONS } from './alterations.js';
import { getToneGroup, type LabelledPhoto, selectOnePerSubject, TONE_GROUPS } from './dataset.js';

export interface MeasuredPhoto extends LabelledPhoto {
  /** Set on an altered copy, which keeps the path and the labels of its original. */
  alteration?: { kind: AlterationKind; name: string };
  /** `measured`, or the reason for rejecting the photo. */
  outcome: string;
  raw?: RawMeasurements;
}

const ALTERED_SUBJECTS_PER_TONE_GROUP = 14;

export function selectOriginals<Photo extends MeasuredPhoto>(photos: Photo[]): Photo[] {
  return photos.filter(({ alteration }) => !alteration);
}

/** Each altered copy of `kind`, with its original. */
export function selectCopies<Photo extends MeasuredPhoto>(photos: Photo[], kind: AlterationKind) {
  const originals = new Map(selectOriginals(photos).map((photo) => [photo.path, photo]));
  return photos.flatMap((copy) =>
    copy.alteration?.kind === kind
      ? { name: copy.alteration.name, tone: copy.tone, original: originals.get(copy.path)!, copy }
      : [],
  );
}

/** Changes of the skin go on every selfie, and all other alterations on tone-labelled portraits. */
function selectPhotosToAlter(originals: MeasuredPhoto[], kind: AlterationKind): MeasuredPhoto[] {
  const accepted = originals.filter(({ raw }) => raw);
  if (kind === 'skinChange') return accepted.filter(({ set }) => set === 'phone-selfies');
  const portraits = selectOnePerSubject(accepted).filter(({ raw }) => raw?.visibility.forehead);
  return TONE_GROUPS.flatMap((group) =>
    portraits
      .filter((photo) => getToneGroup(photo) === group)
      .slice(0, ALTERED_SUBJECTS_PER_TONE_GROUP),
  );
}

/** Measures `photos`, and their altered copies of each of `kinds`. */
export async function measureDataset(
  photos: LabelledPhoto[],
  kinds: AlterationKind[],
): Promise<MeasuredPhoto[]> {
  const networks = await loadFaceNetworks();
  const measureJpeg = async (jpeg: Uint8Array) => {
    const result = await measurePhoto(networks, jpeg);
    return result.status === 'measured'
      ? { outcome: result.status, raw: result.raw }
      : { outcome: result.reason, raw: undefined };
  };

  const originals: MeasuredPhoto[] = [];
  for (const photo of photos) {
    originals.push({ ...photo, ...(await measureJpeg(await readFile(photo.path))) });
  }
  const copies: MeasuredPhoto[] = [];
  for (const kind of kinds) {
    for (const photo of selectPhotosToAlter(originals, kind)) {
      const face = await locateFace(networks, await readFile(photo.path), photo.subjectId);
      for (const [name, alter] of Object.entries(ALTERATIONS[kind])) {
        const measurement = await measureJpeg(await alter(face));
        copies.push({ ...photo, alteration: { kind, name }, ...measurement });
      }
    }
  }
  return originals.concat(copies);
}
