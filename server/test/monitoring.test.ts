import { addMinutes } from 'date-fns/addMinutes';
import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { HealthService } from '../src/health/health.service.js';
import { MetricsServer } from '../src/metrics/metrics-server.js';
import { PooledSkinModel } from '../src/skin-model/pooled-skin-model.js';
import { requestFakeAnalysis, uploadPhoto } from './support/analyses.js';
import { requestSignUp } from './support/auth.js';
import { limitDiskSpace, startServerOnFile } from './support/database-file.js';
import { setCurrentTime, startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

const HANGING_PHOTO = Buffer.alloc(1);

function createHangingModel() {
  const filename = new URL('support/hanging-worker.js', import.meta.url).href;
  return new PooledSkinModel({ workerCount: 1, queueLimit: 4 }, { filename, execArgv: [] }, 2000);
}

async function startServerWithMetrics() {
  const server = await startTestServer({ environment: { METRICS_PORT: '0' } });
  const metricsServer = server.app.get(MetricsServer).server;
  const readMetrics = async () => (await supertest(metricsServer).get('/metrics')).text;
  return { ...server, metricsServer, readMetrics };
}

describe('a hung skin model worker', () => {
  it('is replaced, and the photos behind it are analysed', async () => {
    const skinModel = createHangingModel();
    const user = createUser(await startTestServer({ skinModel }));
    const hungUpload = uploadPhoto(user, HANGING_PHOTO).then();
    await vi.waitUntil(() => skinModel.getStatus().pendingCount === 1, { timeout: 20_000 });

    const response = await uploadPhoto(user);

    expect(response.body.errorCode).toBe('no_face');
    expect((await hungUpload).status).toBe(500);
  });

  it('fails the health check until its replacement has completed a task', async () => {
    const skinModel = createHangingModel();
    const server = await startTestServer({ skinModel });

    await skinModel.analyze(HANGING_PHOTO, new AbortController().signal).catch(() => undefined);

    await expect(server.app.get(HealthService).assertHealthy()).rejects.toThrow('skin model');
    await expect
      .poll(async () => (await server.http.get('/health')).status, { timeout: 20_000 })
      .toBe(200);
  });
});

describe('GET /health', () => {
  it('returns 503 when the disk has no free space', async () => {
    const server = await startServerOnFile();
    const getFreeDiskBytes = vi.spyOn(server.app.get(HealthService), 'getFreeDiskBytes');
    getFreeDiskBytes.mockResolvedValue(0);

    const response = await server.http.get('/health');

    expect(response.body).toMatchObject({ statusCode: 503, message: 'The disk is full.' });
  });

  it('returns 503 for a minute after a write failed on a full disk', async () => {
    const server = await startServerOnFile();
    const user = createUser(server);
    limitDiskSpace(server);
    while ((await requestFakeAnalysis(user)).status === 201);

    expect((await server.http.get('/health')).status).toBe(503);
    setCurrentTime(addMinutes(new Date(), 1));
    expect((await server.http.get('/health')).status).toBe(200);
  });
});

describe('metrics', () => {
  it("are not served on the API's port", async () => {
    const server = await startServerWithMetrics();

    expect((await server.http.get('/metrics')).status).toBe(404);
  });

  it('listen on loopback by default', async () => {
    const { metricsServer } = await startServerWithMetrics();

    expect(metricsServer.address()).toMatchObject({ address: '127.0.0.1' });
  });

  it('count a request under its route pattern', async () => {
    const server = await startServerWithMetrics();

    await createUser(server).http.get('/products/abc');

    expect(await server.readMetrics()).toContain(
      'vico_http_request_duration_seconds_count{method="GET",route="/products/:id",status="400"} 1',
    );
  });

  it('count retakes by reason', async () => {
    const server = await startServerWithMetrics();

    await requestFakeAnalysis(createUser(server), 'blurred');

    expect(await server.readMetrics()).toContain(
      'vico_skin_model_results_total{status="retake",reason="blurred"} 1',
    );
  });

  it('count SMS messages', async () => {
    const server = await startServerWithMetrics();

    await requestSignUp(server).expect(200);

    await expect.poll(server.readMetrics).toContain('vico_sms_messages_total{result="accepted"} 1');
  });

  it.each([
    'nodejs_eventloop_lag_max_seconds',
    'vico_skin_model_pending_photos',
    'vico_sms_budget_remaining',
  ])('include %s', async (name) => {
    const server = await startServerWithMetrics();

    expect(await server.readMetrics()).toMatch(new RegExp(`^${name} \\d`, 'm'));
  });
});
