import { GaugeIcon } from 'phosphor-react-native/src/icons/Gauge';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import { SunDimIcon } from 'phosphor-react-native/src/icons/SunDim';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';

const TOPICS = [
  { key: 'measure', icon: ScanIcon },
  { key: 'scale', icon: GaugeIcon },
  { key: 'noise', icon: SunDimIcon },
  { key: 'limits', icon: StethoscopeIcon },
] as const;

export function MethodSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('analysis.method.title')} onClose={onClose}>
      <ListCard>
        {TOPICS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`analysis.method.${key}Title`)}
            description={t(`analysis.method.${key}Body`)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
