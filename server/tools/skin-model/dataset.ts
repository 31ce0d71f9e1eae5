import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import Papa from 'papaparse';
import { resolveArgumentPath } from '../../src/cli/resolve-argument-path.js';
import type { RetakeReason } from '../../src/skin-model/skin-model.js';

/** The real-camera sets, by the name of their directory. Every other photo is a `portrait`. */
const REAL_CAMERA_SETS = ['phone-selfies', 'exposure-series'] as const;

export interface LabelledPhoto {
  path: string;
  set: (typeof REAL_CAMERA_SETS)[number] | 'portrait';
  subjectId: string;
  /** The model-labelled Fitzpatrick class. */
  tone?: number;
  age?: number;
  expression?: string;
  /** `null` for a borderline photo, which may be accepted or rejected. */
  expectedOutcome: 'measured' | RetakeReason | null;
  /** Set on another encoding of the photo at this path. */
  referencePath?: string;
}

type LabelRow = Partial<Record<string, string>>;

const LABEL_FILE = 'labels.csv';
const POOR_LIGHT_STOPS = -4;

function parseNumber(cell: string | undefined): number | undefined {
  return cell ? Number(cell) : undefined;
}

function getExpectedOutcome(row: LabelRow): LabelledPhoto['expectedOutcome'] {
  const faceCount = parseNumber(row.face_count ?? row.model_labelled_face_count) ?? 1;
  const stops = parseNumber(row.exposure_stops) ?? 0;
  if (faceCount !== 1) return faceCount === 0 ? 'no_face' : 'multiple_faces';
  if (stops !== 0) return stops <= POOR_LIGHT_STOPS ? 'poor_light' : null;
  if (row.model_labelled_lighting === 'dim_backlit') return 'poor_light';
  if (row.pose && row.pose !== 'front') return 'head_turned';
  return row.mode === 'L' ? 'black_and_white' : 'measured';
}

async function readLabels(directory: string): Promise<LabelledPhoto[]> {
  const labelPath = join(directory, LABEL_FILE);
  if (!existsSync(labelPath)) return [];
  const set = REAL_CAMERA_SETS.find((name) => name === basename(directory)) ?? 'portrait';
  const text = await readFile(labelPath, 'utf8');
  return Papa.parse<LabelRow>(text, { header: true, skipEmptyLines: true }).data.map(
    (row, index) => {
      if (!row.file) throw new Error(`Row ${index + 1} of ${labelPath} has no "file" value.`);
      const path = join(directory, row.file);
      return {
        path,
        set,
        subjectId: row.subject_id || path,
        tone: parseNumber(row.model_labelled_fitzpatrick),
        age: parseNumber(row.age ?? row.age_at_photo),
        expression: row.expression,
        expectedOutcome: set === 'portrait' ? getExpectedOutcome(row) : null,
        referencePath: row.reference_file ? join(directory, row.reference_file) : undefined,
      };
    },
  );
}

/** Reads the labels.csv of `root` and of each directory directly inside it. */
async function readLabelTree(root: string): Promise<LabelledPhoto[]> {
  const directories = [root, ...(await readdir(root)).sort().map((name) => join(root, name))];
  const photos = (await Promise.all(directories.map(readLabels))).flat();
  if (photos.length === 0) {
    throw new Error(`No ${LABEL_FILE} lists a photo in ${root} or its subdirectories.`);
  }
  return photos;
}

export async function loadDataset(directoryArguments: string[]): Promise<LabelledPhoto[]> {
  if (directoryArguments.length === 0) {
    throw new Error('Pass one or more directories of labelled photos as arguments.');
  }
  const roots = directoryArguments.map(resolveArgumentPath);
  const photos = (await Promise.all(roots.map(readLabelTree))).flat();
  // An altered photo has the tone of its subject.
  const getTone = (subjectId: string) =>
    photos.find((photo) => photo.subjectId === subjectId && photo.tone)?.tone;
  return photos.map((photo) => ({ ...photo, tone: getTone(photo.subjectId) }));
}

/** Well-lit frontal photos, without other encodings of the same photo. */
export function isPortrait(photo: LabelledPhoto): boolean {
  return photo.expectedOutcome === 'measured' && !photo.referencePath;
}

/** Each subject's first portrait that is not labelled as smiling. */
export function selectOnePerSubject<Photo extends LabelledPhoto>(photos: Photo[]): Photo[] {
  const portraits = photos.filter((photo) => isPortrait(photo) && photo.expression !== 'smiling');
  return portraits.filter(
    (photo) => photo === portraits.find(({ subjectId }) => subjectId === photo.subjectId),
  );
}

export const TONE_GROUPS = ['1-2', '3-4', '5-6'] as const;

export function getToneGroup({
  tone,
}: {
  tone?: number;
}): (typeof TONE_GROUPS)[number] | undefined {
  return tone ? TONE_GROUPS[Math.floor((tone - 1) / 2)] : undefined;
}

export function groupBySubject<Photo extends { subjectId: string }>(photos: Photo[]): Photo[][] {
  const subjectIds = new Set(photos.map(({ subjectId }) => subjectId));
  return [...subjectIds].map((id) => photos.filter(({ subjectId }) => subjectId === id));
}
