import { GaugeIcon } from 'phosphor-react-native/src/icons/Gauge';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';

const TOPICS = [
  { key: 'measure', icon: ScanIcon },
  { key: 'scale', icon: GaugeIcon },
  { key: 'traits', icon: UserIcon },
  { key: 'limits', icon: StethoscopeIcon },
] as const;

/** Opens a sheet that explains the method. */
export function MethodLink() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon={QuestionIcon}
          title={t('analysis.method.title')}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      <Sheet isOpen={isOpen} title={t('analysis.method.title')} onClose={() => setIsOpen(false)}>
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
    </>
  );
}
