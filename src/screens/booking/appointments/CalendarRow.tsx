import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/adapters';
import { type Appointment, fetchCalendarFile } from '@/api/appointments';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListRow } from '@/components/ui/List';
import { useAction } from '@/hooks/useAction';
import { showToast } from '@/store/toast';

/**
 * Opens a confirmed appointment in the system's event editor. The .ics file is only for a phone
 * where none opens, because the share sheet of iOS does not offer Calendar.
 */
export function CalendarRow({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const { calendar, fileSharing } = useAdapters();
  const { runAction, isPending, error } = useAction(async () => {
    const { event, fileName, content } = await fetchCalendarFile(appointment.id);
    await calendar
      .openEventEditor(event)
      .catch(() => fileSharing.shareFile(fileName, content, 'text/calendar'))
      .catch(() => showToast(t('booking.appointments.calendarFailed')));
  });
  const reminder = appointment.remindAt === null ? undefined : t('booking.appointments.reminder');

  return (
    <>
      <ListRow
        icon={CalendarPlusIcon}
        title={t('booking.appointments.addToCalendar')}
        description={isPending ? t('common.loading') : reminder}
        onPress={runAction}
      />
      <ErrorNotice error={error} />
    </>
  );
}
