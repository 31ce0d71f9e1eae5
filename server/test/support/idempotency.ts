import { randomUUID } from 'node:crypto';
import type { TestServer } from './test-server.js';

export function createKeyHeader() {
  return { 'Idempotency-Key': randomUUID() };
}

/** Returns the body of `POST /writes/resolve`. */
export async function resolveWrite({ http }: Pick<TestServer, 'http'>, keyHeader: object) {
  return (await http.post('/writes/resolve').set(keyHeader).expect(200)).body;
}
