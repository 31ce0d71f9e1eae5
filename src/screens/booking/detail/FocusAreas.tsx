import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';

export function FocusAreas({ focusAreas }: { focusAreas: string[] }) {
  const { t } = useTranslation();
  if (focusAreas.length === 0) return null;
  const label = `${t('booking.practice.focusAreas')}: ${focusAreas.join(', ')}`;
  return (
    <Row accessible role="group" aria-label={label} isWrapping gap="xs">
      {focusAreas.map((focusArea) => (
        <Badge key={focusArea} tone="accent" label={focusArea} />
      ))}
    </Row>
  );
}
