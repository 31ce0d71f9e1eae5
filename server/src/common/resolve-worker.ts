import { extname } from 'node:path';

/**
 * The file and the Node options that run the module `name`, relative to `parentUrl`, in a worker
 * thread or a child process. Neither inherits a test runner's TypeScript support, so it needs the
 * loader whenever the server runs from source.
 */
export function resolveWorker(name: string, parentUrl: string) {
  const extension = extname(parentUrl);
  return {
    filename: new URL(`${name}${extension}`, parentUrl).href,
    execArgv: extension === '.ts' ? ['--import', '@swc-node/register/esm-register'] : [],
  };
}
