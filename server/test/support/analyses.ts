import { createFakeMeasurements } from '../../dev/fake-skin-model.js';
import { AnalysisService } from '../../src/analysis/analysis.service.js';
import type { NewAnalysis } from '../../src/analysis/analysis.tables.js';
import { CONCERN_KEYS, type ConcernKey } from '../../src/common/skin-options.js';
import type { TestServer } from './test-server.js';
import type { TestUser } from './users.js';

type Severities = Partial<Record<ConcernKey, number | null>>;

/** A concern that `severities` omits has the severity 0; `null` means not measured. */
export function createConcerns(severities: Severities) {
  const entries = CONCERN_KEYS.map((key) => {
    const { [key]: severity = 0 } = severities;
    if (severity === null) return [key, null];
    return [key, { severity, confidence: 'medium', zones: { forehead: severity } }];
  });
  return Object.fromEntries(entries) as NewAnalysis['concerns'];
}

/** Saves an analysis and emits its event. The default is the fake model's `combination` result. */
export function createAnalysis(
  server: TestServer,
  user: { id: string },
  { severities, ...columns }: Partial<NewAnalysis> & { severities?: Severities } = {},
) {
  return server.app.get(AnalysisService).saveAnalysis({
    ...createFakeMeasurements(),
    ...(severities && { concerns: createConcerns(severities) }),
    userId: user.id,
    source: 'app',
    ...columns,
  });
}

/** Posts `photo` to the server's real or injected skin model. */
export function uploadPhoto(user: TestUser, photo: Buffer = Buffer.from('photo')) {
  return user.http.post('/analysis').attach('photo', photo, 'photo.jpg');
}

/** Posts a photo for which the fake skin model returns `resultName`. */
export function requestFakeAnalysis(user: TestUser, resultName = 'combination') {
  return uploadPhoto(user).set('x-fake-skin-result', resultName);
}

export async function listAnalysisIds(user: TestUser): Promise<string[]> {
  const response = await user.http.get('/analysis').expect(200);
  return response.body.items.map(({ id }: { id: string }) => id);
}
