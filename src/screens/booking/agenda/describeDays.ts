import type { TFunction } from 'i18next';
import type { AgendaDay } from '@/domain/agenda';

/** As in "4 appointments · 1 request · 8 free". A count of zero is omitted. */
export function describeDays(t: TFunction, days: AgendaDay[]): string {
  const appointments = days.flatMap((day) => day.appointments);
  const pendingCount = appointments.filter(({ status }) => status === 'pending').length;
  const counts = [
    ['appointmentCount', appointments.length - pendingCount],
    ['pendingCount', pendingCount],
    ['freeCount', days.flatMap((day) => day.freeSlots).length],
  ] as const;
  const parts: string[] = counts
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`booking.professionalArea.agenda.${name}`, { count }));
  if (days.every((day) => day.isBlocked))
    parts.unshift(t('booking.professionalArea.agenda.blocked'));
  return parts.join(' · ') || t('booking.professionalArea.agenda.noSlots');
}
