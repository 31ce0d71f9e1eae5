import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';

/** A write in the app's source, unless it is sent without a key because a repeat changes nothing. */
const WRITE_CALL =
  /(?<!requestWithoutKey\(\s*\(api\) =>\s*)api\.(POST|PUT|PATCH|DELETE)\(\s*'(.+?)'/g;

/** A route in a test, unless `callApi` sends it to arrange that test. */
const TESTED_ROUTE = /(?<!callApi\(\s*)'(POST|PUT|PATCH|DELETE) (.+?)'/g;

function listRoutes(directory: string, filePattern: RegExp, routePattern: RegExp) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => filePattern.test(path))
    .flatMap((path) => [...readFileSync(`${directory}/${path}`, 'utf8').matchAll(routePattern)])
    .map(([, method, path]) => `${method} ${path}`);
}

test('every write of the app has a browser test with a lost response', () => {
  const routes = listRoutes('src', /(?<!\.test)\.tsx?$/, WRITE_CALL);
  const testedRoutes = listRoutes('e2e', /\.spec\.ts$/, TESTED_ROUTE);

  expect(routes).toContain('POST /auth/verify');
  expect(routes.filter((route) => !testedRoutes.includes(route))).toEqual([]);
});
