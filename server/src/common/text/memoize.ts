/** Caches `compute` by its text argument. The cache is emptied when full, so any text may be passed. */
export function memoize<Result extends object>(
  compute: (text: string) => Result,
  maxEntryCount = 20_000,
) {
  const results = new Map<string, Result>();
  return (text: string): Result => {
    const cachedResult = results.get(text);
    if (cachedResult) return cachedResult;
    if (results.size >= maxEntryCount) results.clear();
    const result = compute(text);
    results.set(text, result);
    return result;
  };
}
