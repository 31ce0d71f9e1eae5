import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { useState } from 'react';
import { ListRow } from '@/components/ui/List';
import { formatDate } from '@/formatting/dates';
import { capitalize } from '@/formatting/text';
import { CalendarSheet } from '../CalendarSheet';
import { listDates } from './listDates';

interface DateRowProps {
  label: string;
  value: string;
  minDate: string;
  maxDate: string;
  onChange: (date: string) => void;
}

/** A list row that opens a calendar. */
export function DateRow({ label, value, minDate, maxDate, onChange }: DateRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={CalendarBlankIcon}
        title={label}
        description={capitalize(formatDate(value, 'weekdayDay'))}
        onPress={() => setIsOpen(true)}
      />
      <CalendarSheet
        dates={listDates(minDate, maxDate)}
        selectedDate={value}
        onSelectDate={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
