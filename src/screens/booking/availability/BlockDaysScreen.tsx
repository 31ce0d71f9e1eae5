import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAgendaSummary } from '@/api/professionalArea';
import { BackHeader } from '@/components/ui/Headers';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { ListCard } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { RootScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toast';
import { BlockActions } from './BlockActions';
import { ClearActions } from './ClearActions';
import { DateRow } from './DateRow';

const MODES = ['block', 'clear'] as const;

/** Blocks a date range, which can be undone, or deletes its free slots. */
export function BlockDaysScreen({ navigation, route }: RootScreenProps<'BlockDays'>) {
  const { professional, date } = route.params;
  const { t } = useTranslation(undefined, { keyPrefix: 'booking.professionalArea.block' });
  const [mode, setMode] = useState<(typeof MODES)[number]>('block');
  const [range, setRange] = useState({ from: date, to: date });
  const query = useAgendaSummary(range);
  const Actions = mode === 'block' ? BlockActions : ClearActions;

  const showAgenda = (message: string, firstDate: string) => {
    showToast(message);
    navigation.popTo('ProfessionalArea', { date: firstDate }, { merge: true });
  };

  return (
    <Screen header={<BackHeader title={t(mode === 'block' ? 'title' : 'mode.clear')} />}>
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`mode.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <Text variant="small" color="textSecondary">
        {t(`description.${mode}`)}
      </Text>
      <ListCard>
        <DateRow
          label={t('from')}
          value={range.from}
          minDate={professional.today}
          maxDate={professional.lastSlotDate}
          onChange={(from) =>
            setRange({ from, to: range.to === range.from || range.to < from ? from : range.to })
          }
        />
        <DateRow
          label={t('to')}
          value={range.to}
          minDate={range.from}
          maxDate={professional.lastSlotDate}
          onChange={(to) => setRange({ ...range, to })}
        />
      </ListCard>
      <InlineQueryView query={query} skeletonHeight={140}>
        {(summary) => (
          <Actions
            key={`${range.from} ${range.to}`}
            range={range}
            summary={summary}
            onDone={showAgenda}
          />
        )}
      </InlineQueryView>
    </Screen>
  );
}
