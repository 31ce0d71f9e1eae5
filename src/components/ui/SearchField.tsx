import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { TEXT_LIMITS } from '@/domain/textLimits';
import { colors, CONTROL_MAX_FONT_SCALE, fonts, radii, spacing } from '@/theme';
import { useFontScale } from './CompactArea';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface SearchFieldProps {
  /** Both the placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const { scale, isLimited } = useFontScale(CONTROL_MAX_FONT_SCALE);
  return (
    <Row gap="sm" style={styles.field}>
      <MagnifyingGlassIcon size={20} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={TEXT_LIMITS.searchQuery.maxLength}
        maxFontSizeMultiplier={isLimited ? scale : undefined}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon={XIcon}
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.text,
  },
});
