import { type OwnProfessional, useAgendaWeek } from '@/api/professionalArea';
import { TimeZoneLabel } from '@/components/booking/TimeZoneLabel';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { Column } from '@/components/ui/Stack';
import { getAgendaDay, listWeekDates } from '@/domain/agenda';
import { DayTimeline } from './DayTimeline';
import { WeekNavigator } from './WeekNavigator';
import { WeekOverview } from './WeekOverview';
import { WeekStrip } from './WeekStrip';

interface AgendaProps {
  professional: OwnProfessional;
  view: 'day' | 'week';
  date: string;
  onChange: (changes: { view?: 'day'; date: string }) => void;
}

export function Agenda({ professional, view, date, onChange }: AgendaProps) {
  const query = useAgendaWeek(date);
  const firstSlot = query.data?.entries[0]?.slot;
  const { today } = professional;
  return (
    <>
      <Column gap="sm">
        <WeekNavigator
          professional={professional}
          date={date}
          onSelectDate={(value) => onChange({ date: value })}
        />
        {view === 'day' && (
          <WeekStrip
            agenda={query.data}
            today={today}
            selectedDate={date}
            onSelectDate={(value) => onChange({ date: value })}
          />
        )}
      </Column>
      <InlineQueryView query={query} skeletonHeight={320}>
        {(agenda) =>
          view === 'day' ? (
            <DayTimeline key={date} day={getAgendaDay(agenda, date)} today={today} />
          ) : (
            <WeekOverview
              days={listWeekDates(date).map((weekDate) => getAgendaDay(agenda, weekDate))}
              today={today}
              onOpenDate={(value) => onChange({ view: 'day', date: value })}
            />
          )
        }
      </InlineQueryView>
      {firstSlot && <TimeZoneLabel start={firstSlot} />}
    </>
  );
}
