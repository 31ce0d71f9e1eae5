import { expect, it, jest } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '@test/renderScreen';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

it('mounts a crashed tree again when the user retries', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isBroken = true;
  function Content() {
    if (isBroken) throw new Error('Injected failure.');
    return <Text>Conteúdo</Text>;
  }
  renderScreen(() => (
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>
  ));

  isBroken = false;
  await userEvent.press(screen.getByRole('button', { name: 'Tentar de novo' }));

  expect(screen.getByText('Conteúdo')).toBeOnTheScreen();
});
