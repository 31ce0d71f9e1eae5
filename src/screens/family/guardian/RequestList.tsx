import { useTranslation } from 'react-i18next';
import type { Minor } from '@/api/family';
import { SectionHeader } from '@/components/ui/Headers';
import { ShiftGuard } from '@/components/ui/ShiftGuard';
import { RequestCard } from './RequestCard';

/** The requests of `minors`. Renders nothing without any. */
export function RequestList({ minors }: { minors: Minor[] }) {
  const { t } = useTranslation();
  const items = minors.flatMap((minor) =>
    minor.requests.flatMap((appointment) => {
      const { id, startsAt, approvalRequest: request } = appointment;
      // A changed request is a new card, so that no tick or tap meant for the old one counts.
      const key = [id, startsAt, request?.shareAnalysis, request?.shareContext].join();
      return request ? [{ key, minor, appointment, request }] : [];
    }),
  );
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('family.request.section')} />
      <ShiftGuard gap="lg" itemKeys={items.map(({ key }) => key)}>
        {items.map(({ key, ...props }) => (
          <RequestCard key={key} {...props} />
        ))}
      </ShiftGuard>
    </>
  );
}
