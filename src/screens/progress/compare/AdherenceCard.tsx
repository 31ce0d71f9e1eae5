import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/theme';

interface AdherenceCardProps {
  dueStepCount: number;
  doneStepCount: number;
}

export function AdherenceCard({ dueStepCount, doneStepCount }: AdherenceCardProps) {
  const { t } = useTranslation();
  if (dueStepCount === 0) {
    return (
      <Card>
        <Text variant="small" color="textSecondary">
          {t('progress.adherence.none')}
        </Text>
      </Card>
    );
  }

  const percentage = Math.round((100 * doneStepCount) / dueStepCount);
  return (
    <Card accessible style={styles.card}>
      <Row gap="lg">
        <Text variant="title">{percentage}%</Text>
        <Column isFlexible>
          <Text variant="small" color="textSecondary">
            {t('progress.adherence.steps', { done: doneStepCount, count: dueStepCount })}
          </Text>
        </Column>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.recessed },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accentGraphic },
});
