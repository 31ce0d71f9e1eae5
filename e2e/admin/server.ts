import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';

const LOADER = ['--import', '@swc-node/register/esm-register'];

export type AdminServer = Awaited<ReturnType<typeof startServer>>;

async function listen(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

async function findFreePort() {
  const server = createServer();
  const port = await listen(server);
  await once(server.close(), 'close');
  return port;
}

async function startSmsGateway() {
  const gateway = { messages: [] as { to: string; text: string }[], isFailing: false };
  const server = createServer(async (request, response) => {
    const message = await json(request);
    if (!gateway.isFailing) gateway.messages.push(message as never);
    response.writeHead(gateway.isFailing ? 500 : 200).end();
  });
  return { gateway, server, url: `http://127.0.0.1:${await listen(server)}` };
}

/** Runs an entry on its own database file: empty for `src/main.ts`, and seeded by `dev/main.ts`. */
export async function startServer(entry: 'src/main.ts' | 'dev/main.ts') {
  const directory = await mkdtemp(join(tmpdir(), 'vico-admin-'));
  const sms = await startSmsGateway();
  const port = await findFreePort();
  const options = {
    cwd: 'server',
    env: {
      PORT: `${port}`,
      DATABASE_PATH: join(directory, 'vico.sqlite'),
      LOG_LEVEL: 'error',
      SMS_GATEWAY_URL: sms.url,
      SMS_GATEWAY_TOKEN: 'test',
    },
  };
  const runCommand = async (...words: string[]) =>
    (await promisify(execFile)(process.execPath, [...LOADER, 'src/cli/main.ts', ...words], options))
      .stdout;

  if (entry === 'src/main.ts') await runCommand('create-database');
  const child = spawn(process.execPath, [...LOADER, entry], { ...options, stdio: 'inherit' });
  const exit = once(child, 'exit');
  const url = `http://localhost:${port}`;
  await expect(() => fetch(`${url}/health`)).toPass({ timeout: 120_000, intervals: [250] });

  return {
    url,
    gateway: sms.gateway,
    getLastSms: (phone: string) =>
      sms.gateway.messages.findLast(({ to }) => to === phone)?.text ?? '',
    /** Returns the account's temporary password. */
    async createStaff(...words: string[]) {
      return /password: (\S+)/.exec(await runCommand('create-staff', ...words))?.[1] ?? '';
    },
    async stop() {
      child.kill('SIGKILL');
      await exit;
      sms.server.close();
      await rm(directory, { recursive: true });
    },
  };
}
