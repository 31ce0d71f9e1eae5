import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/adapters';
import { type Appointment, fetchCalendarFile } from '@/api/appointments';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListRow } from '@/components/ui/List';
import { useAction } from '@/hooks/useAction';
import { showToast } from '@/store/toast';

/** Offers a confirmed appointment as an .ics file in the share sheet. */
export function CalendarRow({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const { fileSharing } = useAdapters();
  const { runAction, isPending, error } = useAction(async () => {
    const { fileName, content } = await fetchCalendarFile(appointment.id);
    await fileSharing
      .shareFile(fileName, content, 'text/calendar')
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
