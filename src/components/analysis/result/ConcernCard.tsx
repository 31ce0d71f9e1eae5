import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Concern } from '@/api/analysis';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { capitalize } from '@/formatting/text';
import { colors, concernColors, radii, spacing } from '@/theme';
import { FaceMap } from '../FaceMap';
import { getAffectedZones, getZoneHighlights } from '../zoneHighlights';
import { formatZones } from './formatZones';

interface ConcernCardProps {
  concern: Concern;
  isSelected: boolean;
  onPress: () => void;
}

export function ConcernCard({ concern, isSelected, onPress }: ConcernCardProps) {
  const { t } = useTranslation();
  const { key, severity, level, advice, confidence } = concern;
  const name = t(`terms.concern.${key}`);
  const zones = formatZones(
    t,
    getAffectedZones(concern).map(({ zone }) => zone),
  );
  const hasZones = concern.zones.length > 0;
  const CaretIcon = isSelected ? CaretUpIcon : CaretDownIcon;

  return (
    <Card
      onPress={hasZones ? onPress : undefined}
      aria-expanded={hasZones ? isSelected : undefined}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row gap="xs" isWrapping style={styles.spread}>
        <Text variant="cardTitle">{name}</Text>
        <Badge
          tone={level === 'mild' ? 'neutral' : 'warning'}
          label={`${t(`analysis.level.${level}`)} · ${severity}`}
        />
      </Row>
      <View style={styles.track}>
        <View
          style={[styles.bar, { width: `${severity}%`, backgroundColor: concernColors[key] }]}
        />
      </View>
      <Text variant="small" color="textSecondary">
        {hasZones ? `${capitalize(zones)}. ${advice}` : advice}
      </Text>
      {isSelected && (
        <Row gap="lg" style={styles.map}>
          <FaceMap
            width={96}
            highlights={getZoneHighlights([concern])}
            accessibilityLabel={t('analysis.result.concernZoneMap', { concern: name, zones })}
          />
          <Column isFlexible gap="xs">
            <Text variant="smallStrong">{capitalize(zones)}</Text>
            <Text variant="caption" color="textSecondary">
              {t('analysis.result.mirrorNote')}
            </Text>
          </Column>
        </Row>
      )}
      {confidence && (
        <Row gap="sm">
          <Column isFlexible>
            <Text variant="caption" color="textSecondary">
              {t(`analysis.confidence.${confidence}`)}
            </Text>
          </Column>
          {hasZones && <CaretIcon size={16} color={colors.outline} />}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  selected: { borderColor: colors.accent },
  spread: { justifyContent: 'space-between' },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.recessed },
  bar: { flex: 1, borderRadius: radii.pill },
  map: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.recessed },
});
