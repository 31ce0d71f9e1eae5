import { execFile } from 'node:child_process';

/** Runs an operator command in its own process. `output` holds both of its streams. */
export function runCommand(environment: Record<string, string>, ...commandArguments: string[]) {
  const nodeArguments = ['--import', '@swc-node/register/esm-register', 'src/cli/main.ts'];
  return new Promise<{ exitCode: unknown; output: string }>((resolve) => {
    execFile(
      process.execPath,
      [...nodeArguments, ...commandArguments],
      { env: environment },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}
