import { afterEach, describe, expect, it } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { TEST_SESSION } from '@test/accounts';
import { fakeApi } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';
import { createRoutine } from '@test/routines';
import { useRoutine } from '@/api/routine';
import { RoutineUpdateBanner } from '@/components/routine/RoutineUpdateBanner';
import {
  clearSeenUpdateQueue,
  enqueueSeenUpdate,
  getQueuedSeenUpdates,
} from '@/store/seenUpdateQueue';
import { RoutineChangesScreen } from './RoutineChangesScreen';

function serveUpdate(overrides = {}, concerns = []) {
  const update = {
    id: 'update-1',
    createdAt: '2027-01-10T12:00:00.000Z',
    version: 2,
    cause: 'analysis',
    isSeen: false,
    skinChanges: [],
    stepChanges: [],
    ...overrides,
  };
  fakeApi({
    'GET /routine': createRoutine({ hasUnseenUpdate: true, updates: [update] }),
    'GET /routine/concerns': { concerns },
  });
}

afterEach(() => act(() => clearSeenUpdateQueue(TEST_SESSION.userId)));

describe('RoutineChangesScreen', () => {
  it('queues its updates as seen, once', async () => {
    serveUpdate();

    renderScreen(RoutineChangesScreen);

    await screen.findByText('Nenhum produto entrou ou saiu.');
    expect(getQueuedSeenUpdates(TEST_SESSION.userId)).toEqual(['update-1']);
  });

  it('names a top concern that has no step, with the reason', async () => {
    serveUpdate({}, [
      { concern: 'acne', steps: [], advisedActives: [], gap: { reason: 'user_choice' } },
    ]);

    renderScreen(RoutineChangesScreen);

    expect(await screen.findByRole('heading', { name: 'Cravos e espinhas' })).toBeOnTheScreen();
    expect(
      screen.getByText(
        'A rotina não tem um passo para isso. Mantivemos os produtos que você escolheu.',
      ),
    ).toBeOnTheScreen();
  });

  it('names the product for a concern that increased', async () => {
    const skinChanges = [{ kind: 'severity', concern: 'acne', from: 46, to: 66 }];
    const steps = [{ period: 'pm', category: 'serum' }];
    serveUpdate({ skinChanges }, [{ concern: 'acne', steps, advisedActives: [], gap: null }]);

    renderScreen(RoutineChangesScreen);

    expect(await screen.findByText(/^Na sua rotina: Produto serum/)).toBeOnTheScreen();
  });

  it.each([
    [false, 'Sem produto'],
    [true, 'Saiu'],
  ])('labels a product that left with isStepRemoved %s as %j', async (isStepRemoved, label) => {
    const change = {
      periods: ['am'],
      category: 'serum',
      previousProductName: 'A',
      productName: null,
      reason: 'budget',
    };
    serveUpdate({ stepChanges: [{ ...change, isStepRemoved }] });

    renderScreen(RoutineChangesScreen);

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });
});

describe('the banner', () => {
  function Banner() {
    const routine = useRoutine().data;
    return routine && <RoutineUpdateBanner routine={routine} />;
  }

  it('stays dismissed while the server still reports the update as unseen', async () => {
    serveUpdate();
    const { queryClient } = renderScreen(Banner);
    await screen.findByText('Sua rotina foi atualizada');

    act(() => enqueueSeenUpdate('update-1'));
    await act(() => queryClient.refetchQueries());

    await waitFor(() => expect(screen.queryByText('Sua rotina foi atualizada')).toBeNull());
  });
});
