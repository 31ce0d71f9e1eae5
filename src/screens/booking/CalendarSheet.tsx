import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { Sheet } from '@/components/ui/Sheet';
import { toIsoMonth } from '@/domain/dates';

export interface DateChoice {
  /** In ascending order. */
  dates: string[];
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

function DateCalendar({ dates, selectedDate, onSelectDate }: DateChoice) {
  const [month, setMonth] = useState(toIsoMonth(selectedDate));
  return (
    <MonthCalendar
      month={month}
      minMonth={toIsoMonth(dates[0] ?? selectedDate)}
      maxMonth={toIsoMonth(dates.at(-1) ?? selectedDate)}
      onMonthChange={setMonth}
      selectableDates={dates}
      selectedDate={selectedDate}
      onSelectDate={onSelectDate}
    />
  );
}

export function CalendarSheet(props: DateChoice & { isOpen: boolean; onClose: () => void }) {
  const { isOpen, onClose, onSelectDate, ...choice } = props;
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('booking.slots.calendarTitle')} onClose={onClose}>
      <DateCalendar
        {...choice}
        onSelectDate={(date) => {
          onSelectDate(date);
          onClose();
        }}
      />
    </Sheet>
  );
}
