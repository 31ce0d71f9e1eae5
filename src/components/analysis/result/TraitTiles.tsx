import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Analysis } from '@/api/analysis';
import type { Schemas } from '@/api/types';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatTone } from '@/formatting/numbers';
import { capitalize } from '@/formatting/text';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { colors, radii, spacing } from '@/theme';
import { ToneSwatch } from '../ToneSwatch';
import { useSkinTraits } from '../useSkinTraits';

export type TraitKey = 'skinType' | 'tone';

const ICON_SIZE = 24;

interface TileProps {
  icon: ReactNode;
  value: string;
  source: Schemas['TraitSource'];
  onPress?: () => void;
}

function Tile({ icon, value, source, onPress }: TileProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const sourceText = t(`analysis.traits.source.${source}`);
  const content = (
    <>
      {!isNarrow && icon}
      <Column style={styles.texts}>
        <Text variant="smallStrong" color="onDark">
          {value}
        </Text>
        <Text variant="caption" color="onDarkSecondary">
          {sourceText}
        </Text>
      </Column>
    </>
  );
  if (!onPress) return <View style={styles.tile}>{content}</View>;
  return (
    <Touchable
      aria-label={t('analysis.traits.change', { value, source: sourceText })}
      onPress={() => onPress()}
      style={styles.tile}
    >
      {content}
    </Touchable>
  );
}

interface TraitTilesProps {
  analysis: Analysis;
  onChange?: (key: TraitKey) => void;
}

/** The current skin type and tone with their sources, for a dark surface. */
export function TraitTiles({ analysis, onChange }: TraitTilesProps) {
  const { t } = useTranslation();
  const { skinType, skinTypeSource, tone, toneSource } = useSkinTraits(analysis);
  return (
    <Row gap="sm" isWrapping style={styles.tiles}>
      <Tile
        icon={<DropIcon size={ICON_SIZE} color={colors.onDarkAccent} />}
        value={capitalize(t(`terms.skinTypePhrase.${skinType}`))}
        source={skinTypeSource}
        onPress={onChange && (() => onChange('skinType'))}
      />
      <Tile
        icon={<ToneSwatch tone={tone} size={ICON_SIZE} />}
        value={t('analysis.traits.tone', { tone: formatTone(tone) })}
        source={toneSource}
        onPress={onChange && (() => onChange('tone'))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minWidth: '40%',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.onDarkBorder,
    backgroundColor: colors.onDarkSurface,
  },
  texts: { flexShrink: 1 },
});
