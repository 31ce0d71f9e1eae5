/** One analysis needs about 2.4 million values. */
const CAPACITY = 3_000_000;

let memory: Float32Array | undefined;
/** `null` outside {@link withScratchMemory}. */
let usedLength: number | null = null;

/**
 * Runs the synchronous `compute`, serving its {@link allocateFloats} calls from one reused buffer.
 * Fresh arrays would trigger a full garbage collection for every photo. The buffer is zeroed
 * afterwards, so the result must not refer to any of those arrays.
 */
export function withScratchMemory<Result>(compute: () => Result): Result {
  memory ??= new Float32Array(CAPACITY);
  usedLength = 0;
  try {
    return compute();
  } finally {
    memory.fill(0, 0, usedLength);
    usedLength = null;
  }
}

/** Returns `length` zeros: from the scratch memory while it is in use and has room. */
export function allocateFloats(length: number): Float32Array {
  if (!memory || usedLength === null || usedLength + length > CAPACITY) {
    return new Float32Array(length);
  }
  usedLength += length;
  return memory.subarray(usedLength - length, usedLength);
}
