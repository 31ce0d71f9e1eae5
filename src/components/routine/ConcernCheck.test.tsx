import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { fakeApi } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';
import { createRoutine } from '@test/routines';
import { ConcernCheck } from './ConcernCheck';

const COVERAGE = {
  concern: 'spots',
  isGoal: false,
  steps: [{ period: 'pm', category: 'serum' }],
  advisedActives: ['vitamin_c'],
  gap: null,
};

function createAccountWith(profile) {
  return createAccount({ profile: { ...createAccount().profile, ...profile } });
}

function renderCheck({ profile = {}, gap = null } = {}) {
  const requests = fakeApi({
    'GET /me': createAccountWith(profile),
    'GET /routine': createRoutine(),
    'GET /routine/concerns': { concerns: [{ ...COVERAGE, gap }] },
    'PATCH /me/profile': createAccountWith({ concernAnswers: { spots: false } }),
  });
  renderScreen(() => <ConcernCheck concernKey="spots" />);
  return requests;
}

describe('ConcernCheck', () => {
  it('names the product that addresses the concern', async () => {
    renderCheck();

    expect(await screen.findByText('Na sua rotina: Produto serum.')).toBeOnTheScreen();
  });

  it('shows why the routine lacks the active that the advice names', async () => {
    renderCheck({ gap: { reason: 'minor', suggestedProduct: null } });

    expect(await screen.findByText(/citou vitamina C.*Antes dos 18/)).toBeOnTheScreen();
  });

  it('saves a rejection', async () => {
    const requests = renderCheck();

    fireEvent.press(await screen.findByRole('radio', { name: /: Não$/ }));

    await waitFor(() =>
      expect(requests.find(({ route }) => route === 'PATCH /me/profile')?.body).toEqual({
        concernAnswers: { spots: false },
      }),
    );
  });

  it('shows that a rejected concern gets no step', async () => {
    renderCheck({ profile: { concernAnswers: { spots: false } } });

    expect(await screen.findByText(/não terá um passo para isso/)).toBeOnTheScreen();
  });

  it('offers no answer for a goal', async () => {
    renderCheck({ profile: { goals: ['spots'] } });

    await screen.findByText('É um dos seus objetivos.');

    expect(screen.queryByRole('radio')).toBeNull();
  });
});
