import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createAccount, TEST_SESSION } from '@test/accounts';
import { createPage, failToConnect, fakeApi } from '@test/fakeApi';
import { createControls, createMinorRoutes, createSupervision } from '@test/family';
import { findAndPressControl } from '@test/forms';
import { renderScreen } from '@test/renderScreen';
import { createRoutine } from '@test/routines';
import { SupervisionSync } from '@/components/family/SupervisionSync';
import { Text } from '@/components/ui/Text';
import { toEpochMinute } from '@/domain/timeLimit';
import { clearStepLogQueue, getQueuedStepLogs } from '@/store/stepLogQueue';
import { clearUsageQueue, getQueuedMinutes } from '@/store/usageQueue';
import { TimeLimitGate } from './TimeLimitGate';

const { userId } = TEST_SESSION;
const LIMIT_TITLE = 'Por hoje é isso';

/** A limit of 10 minutes, of which `usedCount` were used before now. */
function createUsage(usedCount: number, dailyLimitMinutes = 10) {
  const minute = toEpochMinute(new Date());
  const epochMinutesToday = Array.from({ length: usedCount }, (_, index) => minute - 1 - index);
  return { controls: createControls({ dailyLimitMinutes }), epochMinutesToday };
}

async function renderGate(usedCount: number, { routes = {}, routeName = 'Tabs' } = {}) {
  const requests = fakeApi({
    ...createMinorRoutes(createUsage(usedCount)),
    'POST /supervision/usage': failToConnect,
    'GET /routine': createRoutine(),
    'GET /steplogs': createPage([]),
    'GET /steplogs/due-steps': { days: [] },
    'GET /appointments': createPage([]),
    ...routes,
  });
  renderScreen(() => (
    <>
      <SupervisionSync />
      <TimeLimitGate routeName={routeName}>
        <Text>content</Text>
      </TimeLimitGate>
    </>
  ));
  await advanceMinutes(0.1);
  return requests;
}

async function advanceMinutes(count: number) {
  for (let step = 0; step < count * 10; step++) {
    await act(() => jest.advanceTimersByTimeAsync(6000));
  }
}

afterEach(() => {
  AppState.currentState = 'active';
  act(() => {
    clearUsageQueue(userId);
    clearStepLogQueue(userId);
  });
});

describe('the time limit on the device', () => {
  it('counts offline minutes, and replaces the screen when they reach the limit', async () => {
    await renderGate(8);
    await advanceMinutes(1);
    expect(screen.getByText('content')).toBeOnTheScreen();

    await advanceMinutes(1);

    expect(screen.getByText(LIMIT_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('content')).toBeNull();
  });

  it('counts no minute past the limit', async () => {
    await renderGate(10);

    await advanceMinutes(2);

    expect(getQueuedMinutes(userId)).toEqual([]);
  });

  it('counts no minute in the background', async () => {
    AppState.currentState = 'background';

    await renderGate(0);

    expect(getQueuedMinutes(userId)).toEqual([]);
  });

  it('warns five minutes before the limit', async () => {
    await renderGate(4);

    await advanceMinutes(0.9);

    expect(screen.getByText('Faltam 5 minutos do seu tempo de hoje.')).toBeOnTheScreen();
  });

  it('reports the queued minutes on reconnection', async () => {
    await renderGate(0);
    await advanceMinutes(2);
    const queuedMinutes = getQueuedMinutes(userId);
    const supervision = createSupervision(createUsage(0));
    const requests = fakeApi({ ...createMinorRoutes(), 'POST /supervision/usage': supervision });

    await act(async () => onlineManager.setOnline(true));
    await advanceMinutes(0.1);

    expect(queuedMinutes).toHaveLength(3);
    expect(requests).toContainEqual(
      expect.objectContaining({ body: { epochMinutes: queuedMinutes } }),
    );
    expect(getQueuedMinutes(userId)).toEqual([]);
  });

  it('still logs a step', async () => {
    await renderGate(10);

    await findAndPressControl('checkbox', /^Limpeza/);

    expect(getQueuedStepLogs(userId)).toMatchObject([{ category: 'cleanser', done: true }]);
  });

  it.each(['Supervision', 'DataRights', 'GuidedRoutine'])('leaves %s open', async (routeName) => {
    await renderGate(10, { routeName });

    expect(screen.getByText('content')).toBeOnTheScreen();
  });

  it('ends when the guardian raises the limit', async () => {
    let supervision = createSupervision(createUsage(10));
    await renderGate(10, { routes: { 'GET /supervision': () => supervision } });
    expect(screen.getByText(LIMIT_TITLE)).toBeOnTheScreen();

    supervision = createSupervision(createUsage(10, 30));
    await advanceMinutes(0.6);

    expect(screen.getByText('content')).toBeOnTheScreen();
  });

  it('ends at midnight', async () => {
    await renderGate(10);

    jest.setSystemTime(new Date(2027, 0, 11, 0, 0));
    await advanceMinutes(1);

    expect(screen.getByText('content')).toBeOnTheScreen();
  });

  it('sends and stores nothing for an adult', async () => {
    const requests = await renderGate(10, { routes: { 'GET /me': createAccount() } });

    expect(requests.map(({ route }) => route)).toEqual(['GET /me']);
    expect(getQueuedMinutes(userId)).toEqual([]);
  });
});
