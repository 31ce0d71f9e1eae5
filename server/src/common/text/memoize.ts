/** Caches `compute` by its text argument, for as long as the returned function is referenced. */
export function memoize<Result extends object>(compute: (text: string) => Result) {
  const results = new Map<string, Result>();
  return (text: string): Result => {
    const cachedResult = results.get(text);
    if (cachedResult) return cachedResult;
    const result = compute(text);
    results.set(text, result);
    return result;
  };
}
