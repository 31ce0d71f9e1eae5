import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readdirSync, readFileSync, rmdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';
import { createTemporaryDirectory } from './temporary-directory.js';

export const isNginxInstalled = spawnSync('nginx', ['-v']).status === 0;

const TEMPORARY_FILE_KINDS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function createCertificate(directory: string) {
  const options = '-x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem';
  const names = '-subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', `req ${options} ${names}`.split(' '), { cwd: directory, stdio: 'pipe' });
  return readFileSync(join(directory, 'fullchain.pem'));
}

/** The shipped file with only its ports and paths replaced, inside a distribution's defaults. */
function createConfiguration(directory: string, port: number, apiUrl: string) {
  const site = readFileSync('deploy/nginx.conf', 'utf8')
    .replace('127.0.0.1:3000', new URL(apiUrl).host)
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replaceAll('/etc/ssl/vico', directory)
    .replace('/var/log/nginx', `${directory}/logs`);
  return `daemon off; master_process off; pid ${directory}/nginx.pid;
    error_log ${directory}/logs/error.log info;
    events {}
    http {
      access_log ${directory}/logs/access.log;
      ${TEMPORARY_FILE_KINDS.map((kind) => `${kind}_temp_path ${directory}/temporary;`).join('\n')}
      ${site}
    }`;
}

/** Runs nginx in front of `apiUrl`. A request for which it needs a temporary file fails. */
export async function startNginx(apiUrl: string) {
  const directory = createTemporaryDirectory();
  const logDirectory = join(directory, 'logs');
  const port = await findFreePort();
  const ca = createCertificate(directory);
  mkdirSync(logDirectory);
  writeFileSync(join(directory, 'nginx.conf'), createConfiguration(directory, port, apiUrl));

  const nginx = spawn('nginx', ['-p', directory, '-c', 'nginx.conf', '-e', 'logs/error.log']);
  const exit = once(nginx, 'exit');
  onTestFinished(async () => {
    nginx.kill();
    await exit;
  });
  const url = `https://127.0.0.1:${port}`;
  const http = supertest.agent(url).ca(ca);
  await vi.waitFor(() => http.get('/health').expect(200), { timeout: 20_000 });
  rmdirSync(join(directory, 'temporary'));

  const readLogs = () =>
    readdirSync(logDirectory)
      .map((name) => readFileSync(join(logDirectory, name), 'utf8'))
      .join('');
  return { url, ca, http, readLogs };
}
