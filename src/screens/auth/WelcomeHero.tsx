import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WelcomeIllustration } from '@/components/ui/illustrations/WelcomeIllustration';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/theme';

/** The name and the illustration, which fills the height that the rest of Welcome leaves free. */
export function WelcomeHero() {
  const { t } = useTranslation();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  return (
    <View style={styles.hero} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <View style={styles.illustration}>
        {height > 0 && <WelcomeIllustration width={width} maxHeight={height} />}
      </View>
      <Text variant="title">{t('auth.welcome.appName')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    minHeight: 100,
    marginHorizontal: -sizes.gutter,
    paddingHorizontal: sizes.gutter,
    marginBottom: spacing.xs,
  },
  illustration: { position: 'absolute', left: 0, bottom: 0 },
});
