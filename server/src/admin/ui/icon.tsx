import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { IconEntry } from '@phosphor-icons/core';
import { memoize } from '../../common/text/memoize.js';

export type IconName = IconEntry['name'];

const { resolve: resolvePackageFile } = createRequire(import.meta.url);

/** Every regular and filled Phosphor icon that we use consists of paths alone. */
const getPaths = memoize((file) => {
  const svg = readFileSync(resolvePackageFile(`@phosphor-icons/core/${file}.svg`), 'utf8');
  return [...svg.matchAll(/ d="([^"]+)"/g)].map(([, path]) => path);
});

export function Icon({ name, isFilled = false }: { name: IconName; isFilled?: boolean }) {
  return (
    <svg class="icon" viewBox="0 0 256 256" aria-hidden="true">
      {getPaths(isFilled ? `fill/${name}-fill` : `regular/${name}`).map((path) => (
        <path d={path} />
      ))}
    </svg>
  );
}
