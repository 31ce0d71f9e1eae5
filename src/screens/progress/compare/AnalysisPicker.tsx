import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Analysis } from '@/api/analysis';
import { Chip } from '@/components/ui/Chip';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { toIsoMonth } from '@/domain/dates';
import { formatDate } from '@/formatting/dates';
import { formatAnalysisTime, getAnalysisDate } from '@/components/analysis/analysisDates';
import { getItemAt } from '../getItemAt';

interface AnalysisPickerProps {
  /** Newest first. */
  history: Analysis[];
  /** The other side of the comparison. */
  excluded: Analysis;
  selected: Analysis;
  onSelect: (analysis: Analysis) => void;
}

/** A calendar of the days with analyses. A day with several also shows their times. */
export function AnalysisPicker({ history, excluded, selected, onSelect }: AnalysisPickerProps) {
  const { t } = useTranslation();
  const [date, setDate] = useState(getAnalysisDate(selected));
  const [month, setMonth] = useState(toIsoMonth(date));
  const analyses = history.filter((analysis) => analysis !== excluded);
  const dates = analyses.map(getAnalysisDate);
  const getAnalysesOn = (day: string) => analyses.filter((_, index) => dates[index] === day);
  const dayAnalyses = getAnalysesOn(date).reverse();

  const selectDate = (nextDate: string) => {
    const matches = getAnalysesOn(nextDate);
    setDate(nextDate);
    if (matches.length === 1) onSelect(getItemAt(matches, 0));
  };

  return (
    <Column gap="md">
      <MonthCalendar
        month={month}
        minMonth={toIsoMonth(getItemAt(dates, -1))}
        maxMonth={toIsoMonth(getItemAt(dates, 0))}
        onMonthChange={setMonth}
        selectableDates={dates}
        selectedDate={date}
        onSelectDate={selectDate}
      />

      {dayAnalyses.length > 1 ? (
        <Column gap="sm">
          <Text variant="smallStrong">
            {t('progress.compare.chooseTime', { date: formatDate(date, 'day') })}
          </Text>
          <Row isWrapping gap="sm">
            {dayAnalyses.map((analysis) => (
              <Chip
                key={analysis.id}
                role="radio"
                label={formatAnalysisTime(analysis, history)}
                isSelected={analysis === selected}
                onPress={() => onSelect(analysis)}
              />
            ))}
          </Row>
        </Column>
      ) : (
        <Text variant="small" color="textSecondary" isCentered>
          {t('progress.compare.calendarHint')}
        </Text>
      )}
    </Column>
  );
}
