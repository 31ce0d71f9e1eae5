import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';

/** No test that uses these settings sends an SMS. */
const GATEWAY_SETTINGS = { SMS_GATEWAY_URL: 'http://127.0.0.1/sms', SMS_GATEWAY_TOKEN: 'unused' };

export function spawnProductionEntry(environment: Record<string, string>) {
  const child = spawn(
    process.execPath,
    ['--import', '@swc-node/register/esm-register', 'src/main.ts'],
    { env: { PORT: '0', LOG_LEVEL: 'silent', ANALYSES_PER_HOUR: '10000', ...environment } },
  );
  const exit = once(child, 'exit');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });
  return { child, exit, errorOutput: text(child.stderr) };
}

/** Runs the production entry in its own process, and resolves once it listens. */
export async function startProductionProcess(databasePath: string) {
  const server = spawnProductionEntry({ ...GATEWAY_SETTINGS, DATABASE_PATH: databasePath });
  for await (const line of createInterface(server.child.stdout)) {
    const port = line.match(/listening on .*:(\d+)$/)?.[1];
    if (port) return { ...server, http: supertest(`http://127.0.0.1:${port}`) };
  }
  throw new Error(`The server exited before listening: ${await server.errorOutput}`);
}
