import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/adapters';
import type { Analysis, Concern } from '@/api/analysis';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { ConcernCard } from './ConcernCard';

export function hasHighSeverity({ concerns }: Analysis): boolean {
  return concerns.some(({ level }) => level === 'high');
}

interface ConcernListProps {
  analysis: Analysis;
  selectedKey?: Concern['key'];
  onSelect: (key: Concern['key'] | undefined) => void;
}

export function ConcernList({ analysis, selectedKey, onSelect }: ConcernListProps) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();

  if (analysis.concerns.length === 0) {
    return (
      <Card>
        <Column gap="sm">
          <IconTile icon={SparkleIcon} tone="success" />
          <Heading variant="section">{t('analysis.result.clearTitle')}</Heading>
          <Text variant="small" color="textSecondary">
            {t('analysis.result.clearMessage')}
          </Text>
        </Column>
      </Card>
    );
  }

  return (
    <>
      <Column>
        <Heading variant="section">{t('analysis.result.concernsTitle')}</Heading>
        <Text variant="caption" color="textSecondary">
          {t(`analysis.result.${analysis.source === 'clinic' ? 'clinicHint' : 'concernsHint'}`)}
        </Text>
      </Column>
      {hasHighSeverity(analysis) && (
        <Notice tone="warning" icon={StethoscopeIcon} message={t('analysis.result.highSeverity')} />
      )}
      {analysis.concerns.map((concern) => (
        <ConcernCard
          key={concern.key}
          concern={concern}
          isSelected={concern.key === selectedKey}
          onPress={() => {
            haptics.play('selection');
            onSelect(concern.key === selectedKey ? undefined : concern.key);
          }}
        />
      ))}
    </>
  );
}
