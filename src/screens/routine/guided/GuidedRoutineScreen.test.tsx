import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { TEST_SESSION } from '@test/accounts';
import { createPage, fakeApi } from '@test/fakeApi';
import { findAndPressButton } from '@test/forms';
import { renderScreen } from '@test/renderScreen';
import { createRoutine, createStep, createStepLog } from '@test/routines';
import { clearStepLogQueue, enqueueStepLog, getQueuedStepLogs } from '@/store/stepLogQueue';
import { GuidedRoutineScreen } from './GuidedRoutineScreen';

function renderGuidedRoutine(routine = createRoutine(), period = 'am') {
  fakeApi({ 'GET /routine': routine, 'GET /steplogs': createPage([]) });
  return renderScreen(GuidedRoutineScreen, { params: { period } });
}

async function pressAfterPause(name: string) {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await findAndPressButton(name);
}

afterEach(() => act(() => clearStepLogQueue(TEST_SESSION.userId)));

describe('GuidedRoutineScreen', () => {
  it('logs a step and shows the next one', async () => {
    renderGuidedRoutine();

    await findAndPressButton('Feito');

    expect(getQueuedStepLogs(TEST_SESSION.userId)).toMatchObject([
      { category: 'cleanser', done: true },
    ]);
    expect(screen.getByText('Produto moisturizer')).toBeOnTheScreen();
  });

  it('opens on the first step that is not done', async () => {
    renderGuidedRoutine();

    act(() => enqueueStepLog(createStepLog()));

    expect(await screen.findByText('Passo 2 de 3')).toBeOnTheScreen();
  });

  it('omits a step on its rest night', async () => {
    const steps = [
      createStep({ period: 'pm', category: 'serum', weekdays: [1, 4] }),
      createStep({ period: 'pm', order: 2 }),
    ];

    renderGuidedRoutine(createRoutine({ steps }), 'pm');

    expect(await screen.findByText('Passo 1 de 1')).toBeOnTheScreen();
  });

  it('ends with the count of done steps when one was skipped', async () => {
    renderGuidedRoutine();

    for (const name of ['Feito', 'Pular', 'Feito']) await pressAfterPause(name);

    expect(screen.getByText(/Você fez 2 de 3 passos/)).toBeOnTheScreen();
  });

  it('keeps a step done when the user goes back and confirms it again', async () => {
    renderGuidedRoutine();

    for (const name of ['Feito', 'Passo anterior', 'Feito']) await pressAfterPause(name);

    expect(getQueuedStepLogs(TEST_SESSION.userId)).toMatchObject([{ done: true }]);
  });

  it('counts 30 seconds of cleansing', async () => {
    renderGuidedRoutine();
    await findAndPressButton('Contar 30 segundos');

    for (let second = 0; second < 30; second += 1)
      await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByRole('button', { name: 'Pode enxaguar' })).toBeOnTheScreen();
  });
});
