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
    { env: { PORT: '0', ...environment } },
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
  const logLines = createInterface(server.child.stdout)[Symbol.asyncIterator]();
  const readLogEntry = async () => {
    const { value, done } = await logLines.next();
    if (done) throw new Error(`The server exited: ${await server.errorOutput}`);
    return JSON.parse(value);
  };
  let port: string | undefined;
  while (!port) port = (await readLogEntry()).msg.match(/listening on .*:(\d+)$/)?.[1];
  return { ...server, readLogEntry, http: supertest(`http://127.0.0.1:${port}`) };
}
