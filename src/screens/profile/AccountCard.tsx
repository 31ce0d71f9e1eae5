import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Account } from '@/api/account';
import { HeroBackground } from '@/components/ui/HeroBackground';
import { Foliage } from '@/components/ui/illustrations/Foliage';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/formatting/dates';
import { formatPhone } from '@/formatting/phone';
import { useIsCrampedText } from '@/hooks/useIsCrampedText';
import { colors, radii, spacing } from '@/theme';

export function AccountCard({ account }: { account: Account }) {
  const { t } = useTranslation();
  const isCramped = useIsCrampedText();
  return (
    <Row gap="md" style={styles.card}>
      <HeroBackground />
      <Column isFlexible gap="xs">
        <Text variant="label" color="onDarkAccent">
          {t('profile.account.label')}
        </Text>
        <Text variant="section" color="onDark">
          {formatPhone(account.phone)}
        </Text>
        <Text variant="caption" color="onDarkSecondary">
          {t('profile.account.birthDate', { date: formatDate(account.birthDate, 'full') })}
        </Text>
      </Column>
      <View style={styles.foliage}>
        <Foliage width={isCramped ? 64 : 104} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.dark,
    overflow: 'hidden',
  },
  foliage: { alignSelf: 'flex-end', margin: -spacing.xl, marginLeft: -spacing.md },
});
