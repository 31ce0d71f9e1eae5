import { useNavigation } from '@react-navigation/native';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { useTranslation } from 'react-i18next';
import { type OwnProfessional, useAgendaWeek, useOwnProfessional } from '@/api/professionalArea';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { ListCard } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { type AgendaDay, getAgendaDay } from '@/domain/agenda';
import { AgendaAppointmentRow } from './AgendaAppointmentRow';

const SKELETON_HEIGHT = 300;

function DaySummary({ day, taskCount }: { day: AgendaDay; taskCount: number }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'booking.professionalArea' });
  const navigation = useNavigation();
  const next = day.appointments.find(({ hasStarted }) => !hasStarted);
  const details = [
    next && t('today.next', { time: next.localTime }),
    day.isBlocked ? t('agenda.blocked') : t('today.freeCount', { count: day.freeSlots.length }),
  ];
  return (
    <HeroCard>
      <Column gap="sm">
        <Text variant="label" color="onDarkAccent">
          {t('today.overline')}
        </Text>
        <Heading color="onDark">{t('today.title', { count: day.appointments.length })}</Heading>
        <Text variant="small" color="onDarkSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Column gap="sm">
        {taskCount > 0 && (
          <Button
            variant="light"
            isCompact
            icon={BellRingingIcon}
            label={t('tasks.count', { count: taskCount })}
            onPress={() => navigation.navigate('ProfessionalTasks')}
          />
        )}
        <Button
          variant={taskCount > 0 ? 'translucent' : 'light'}
          isCompact
          icon={CalendarBlankIcon}
          label={t('today.openAgenda')}
          onPress={() => navigation.navigate('ProfessionalArea')}
        />
      </Column>
    </HeroCard>
  );
}

function Today({ professional }: { professional: OwnProfessional }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, taskCount, agendaDates } = professional;
  const hasUpcomingSlots = agendaDates.some((date) => date >= today);
  return (
    <InlineQueryView query={useAgendaWeek(today)} skeletonHeight={SKELETON_HEIGHT}>
      {(agenda) => {
        const day = getAgendaDay(agenda, today);
        return (
          <>
            <DaySummary day={day} taskCount={taskCount} />
            {!hasUpcomingSlots && (
              <Notice
                icon={CalendarPlusIcon}
                message={t('booking.professionalArea.today.addSlots')}
                onPress={() => navigation.navigate('AddSlots', { professional, date: today })}
              />
            )}
            {day.appointments.length > 0 && (
              <ListCard>
                {day.appointments.map((appointment) => (
                  <AgendaAppointmentRow key={appointment.id} appointment={appointment} />
                ))}
              </ListCard>
            )}
          </>
        );
      }}
    </InlineQueryView>
  );
}

/** A professional's appointments of today, and the count of waiting tasks. */
export function TodayAgenda() {
  return (
    <InlineQueryView query={useOwnProfessional()} skeletonHeight={SKELETON_HEIGHT}>
      {(professional) => <Today professional={professional} />}
    </InlineQueryView>
  );
}
