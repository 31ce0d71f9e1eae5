import { describe, expect, it } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { SharedRoutine } from './SharedRoutine';

const SERUM_STEP = {
  period: 'pm',
  category: 'serum',
  brand: 'Aurora',
  weekdays: [1, 2, 3, 4, 5, 6, 7],
};

describe('SharedRoutine', () => {
  it.each([
    ['Sérum Niacinamida', 'Aurora'],
    ['Gotas de Niacinamida', 'Sérum · Aurora'],
  ])('shows the category of %j once', (name, expectedDescription) => {
    render(<SharedRoutine steps={[{ ...SERUM_STEP, name }]} />);

    expect(screen.getByText(expectedDescription)).toBeOnTheScreen();
  });
});
