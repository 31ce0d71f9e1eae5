import { hashText } from '../common/text/hash-text.js';
import type { RoutineUpdate } from './routine-update.schema.js';
import type { RoutineRow, StoredUpdate } from './routines.tables.js';
import { BASIC_TEMPLATES } from './rules/complete-routine.js';

const MAX_UPDATE_COUNT = 5;
const ID_LENGTH = 16;

type NewUpdate = Omit<StoredUpdate, 'id' | 'isSeen'>;

export const getUpdateId = ({ id, createdAt }: StoredUpdate) => id ?? createdAt;

/** Returns the updates of `row` with `update` first, unless it changes nothing. */
export function addUpdate(row: RoutineRow, update: NewUpdate): StoredUpdate[] {
  const { skinChanges, stepChanges } = update;
  if (skinChanges.length + stepChanges.length === 0) return row.updates;
  // Each read derives a catalogue change again until a write stores it, so its id has no time.
  const id = hashText(JSON.stringify([row.updatedAt, skinChanges, stepChanges])).slice(
    0,
    ID_LENGTH,
  );
  return [{ ...update, id, isSeen: false }, ...row.updates].slice(0, MAX_UPDATE_COUNT);
}

export function isCausedByAnalysis(
  { cause, analysisIds }: StoredUpdate,
  analysisId: string,
): boolean {
  return cause === 'analysis' && analysisIds[0] === analysisId;
}

/** Removes the updates that a deleted analysis caused, and its scores from the others. */
export function removeAnalysisTraces(
  updates: StoredUpdate[],
  deletedIds: string[],
): StoredUpdate[] {
  return updates.flatMap((update) => {
    if (deletedIds.some((id) => isCausedByAnalysis(update, id))) return [];
    if (!update.analysisIds.some((id) => deletedIds.includes(id))) return [update];
    const analysisIds = update.analysisIds.filter((id) => !deletedIds.includes(id));
    return update.stepChanges.length > 0 ? [{ ...update, skinChanges: [], analysisIds }] : [];
  });
}

export function toRoutineUpdate(update: StoredUpdate): RoutineUpdate {
  const stepChanges = update.stepChanges.map((change) => {
    const isBasic = BASIC_TEMPLATES.some(({ category }) => category === change.category);
    return {
      ...change,
      isStepRemoved: change.isStepRemoved ?? (change.productName === null && !isBasic),
    };
  });
  return { ...update, id: getUpdateId(update), stepChanges };
}
