import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDuration } from '@/formatting/family';

const LIMITS_IN_MINUTES = [null, 10, 15, 20, 30, 45, 60, 90, 120];

interface LimitSheetProps {
  isOpen: boolean;
  value: number | null;
  onChange: (limitMinutes: number | null) => void;
  onClose: () => void;
}

export function LimitSheet({ isOpen, value, onChange, onClose }: LimitSheetProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'family.controls' });
  return (
    <Sheet isOpen={isOpen} title={t('limit')} onClose={onClose}>
      <Text color="textSecondary">{t('limitMessage')}</Text>
      <Row role="radiogroup" aria-label={t('limit')} isWrapping gap="sm">
        {LIMITS_IN_MINUTES.map((minutes) => (
          <Chip
            key={String(minutes)}
            role="radio"
            label={minutes === null ? t('noLimit') : formatDuration(minutes)}
            isSelected={minutes === value}
            onPress={() => onChange(minutes)}
          />
        ))}
      </Row>
    </Sheet>
  );
}
