import { describe, expect, it, jest } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { renderScreen } from '@test/renderScreen';
import { setLanguage } from '@/locales/i18n';
import { MonthCalendar } from './MonthCalendar';

function renderCalendar(overrides: Partial<ComponentProps<typeof MonthCalendar>> = {}) {
  const props = {
    month: '2027-01',
    selectableDates: ['2027-01-01', '2027-01-14'],
    onMonthChange: jest.fn(),
    onSelectDate: jest.fn(),
    ...overrides,
  };
  renderScreen(() => <MonthCalendar {...props} />);
  return props;
}

describe('MonthCalendar', () => {
  it('offers only the selectable dates', () => {
    renderCalendar({ selectableDates: ['2027-01-14', '2027-02-02'] });

    expect(screen.getByRole('radio')).toHaveAccessibleName('quinta-feira, 14 de janeiro');
  });

  it('reports the pressed date without a time zone shift', async () => {
    const { onSelectDate } = renderCalendar();

    await userEvent.press(screen.getByRole('radio', { name: 'sexta-feira, 1 de janeiro' }));

    expect(onSelectDate).toHaveBeenCalledWith('2027-01-01');
  });

  it('checks the selected date', () => {
    renderCalendar({ selectedDate: '2027-01-14' });

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/14 de janeiro/);
  });

  it('reports the previous month across a year boundary', async () => {
    const { onMonthChange } = renderCalendar({ month: '2027-01' });

    await userEvent.press(screen.getByRole('button', { name: 'Mês anterior' }));

    expect(onMonthChange).toHaveBeenCalledWith('2026-12');
  });

  it('disables the next month at maxMonth', () => {
    renderCalendar({ month: '2027-01', maxMonth: '2027-01' });

    expect(screen.getByRole('button', { name: 'Próximo mês' })).toBeDisabled();
  });

  it('shows the month in the current language', async () => {
    await setLanguage('en');

    renderCalendar({ month: '2027-01' });

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });
});
