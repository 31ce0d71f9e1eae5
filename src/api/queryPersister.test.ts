import { describe, expect, it } from '@jest/globals';
import { dehydrate } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { createQueryClient } from './queryClient';
import { serializeCache } from './queryPersister';

interface CacheEntry {
  name: string;
  persist: 'essential' | 'optional';
  data: string;
  updatedAt?: number;
}

function createClient(entries: CacheEntry[]): PersistedClient {
  const queryClient = createQueryClient();
  for (const { name, persist, data, updatedAt } of entries) {
    queryClient.setQueryDefaults([name], { meta: { persist } });
    queryClient.setQueryData([name], data, { updatedAt });
  }
  return { buster: '', timestamp: 1, clientState: dehydrate(queryClient) };
}

function getStoredNames(entries: CacheEntry[], maxByteCount: number) {
  const client: PersistedClient = JSON.parse(serializeCache(createClient(entries), maxByteCount));
  return client.clientState.queries.map(({ queryKey }) => queryKey[0]);
}

describe('serializeCache', () => {
  it('stays within 1.5 MB of UTF-8 when the text is accented', () => {
    const entries = Array.from({ length: 200 }, (_, index) => ({
      name: `page-${index}`,
      persist: 'optional' as const,
      data: 'ç'.repeat(5000),
    }));

    const byteCount = Buffer.byteLength(serializeCache(createClient(entries)));

    expect(byteCount).toBeLessThanOrEqual(1_500_000);
    expect(byteCount).toBeGreaterThan(1_480_000);
  });

  it('evicts the least recently fetched optional query', () => {
    const entries: CacheEntry[] = [
      { name: 'older', persist: 'optional', data: 'x'.repeat(6000), updatedAt: 1 },
      { name: 'newer', persist: 'optional', data: 'x'.repeat(6000), updatedAt: 2 },
    ];

    expect(getStoredNames(entries, 10_000)).toEqual(['newer']);
  });

  it('keeps an essential query before a newer optional one', () => {
    const entries: CacheEntry[] = [
      { name: 'products', persist: 'optional', data: 'x'.repeat(6000), updatedAt: 2 },
      { name: 'routine', persist: 'essential', data: 'x'.repeat(6000), updatedAt: 1 },
    ];

    expect(getStoredNames(entries, 10_000)).toEqual(['routine']);
  });

  it('keeps a small essential query before one that would fill the cache', () => {
    const entries: CacheEntry[] = [
      { name: 'history', persist: 'essential', data: 'x'.repeat(9000), updatedAt: 2 },
      { name: 'routine', persist: 'essential', data: 'x'.repeat(1000), updatedAt: 1 },
    ];

    expect(getStoredNames(entries, 10_000)).toEqual(['routine']);
  });
});
