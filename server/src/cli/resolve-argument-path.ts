import { resolve } from 'node:path';

/** `npm run --prefix` changes the working directory; INIT_CWD is the operator's working directory. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
