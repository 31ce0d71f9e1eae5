import { expect, it } from 'vitest';
import { Connection } from './connection.js';

it('prepares a parameterized limit that SQLite does not treat as a constant', () => {
  const statement = new Connection(':memory:').prepare(
    "select value from json_each('[1, 2, 3]') limit ? offset ?",
  );

  expect(statement.source).toContain('limit +?');
  expect(statement.pluck().all(1, 1)).toEqual([2]);
});
