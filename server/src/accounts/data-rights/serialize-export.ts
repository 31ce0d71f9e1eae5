import { setImmediate } from 'node:timers/promises';
import { isGeneratorObject } from 'node:util/types';

const CHUNK_LENGTH = 64 * 1024;

let lastTurn = Promise.resolve();

/** All running exports together produce one chunk per event-loop iteration. */
function waitForTurn(): Promise<void> {
  lastTurn = lastTurn.then(() => setImmediate());
  return lastTurn;
}

function* serializeList(items: Iterable<unknown>): Generator<string> {
  let separator = '';
  yield '[';
  for (const item of items) {
    yield separator + JSON.stringify(item);
    separator = ',';
  }
  yield ']';
}

function* serializeSections(sections: Iterable<Record<string, unknown>>): Generator<string> {
  let separator = '';
  yield '{';
  for (const section of sections) {
    for (const [key, value] of Object.entries(section)) {
      if (value === undefined) continue;
      yield `${separator}${JSON.stringify(key)}:`;
      yield* isGeneratorObject(value) ? serializeList(value) : [JSON.stringify(value)];
      separator = ',';
    }
  }
  yield '}';
}

/** Joins `sections` into the JSON text of one object. A generator among their values becomes a list. */
export async function* serializeExport(sections: Iterable<Record<string, unknown>>) {
  let chunk = '';
  await waitForTurn();
  for (const text of serializeSections(sections)) {
    chunk += text;
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
    await waitForTurn();
  }
  yield chunk;
}
