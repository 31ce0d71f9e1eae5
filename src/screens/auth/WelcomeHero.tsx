import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { WelcomeIllustration } from '@/components/ui/illustrations/WelcomeIllustration';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/theme';

/** The name and the illustration, which fills the height that the rest of Welcome leaves free. */
export function WelcomeHero() {
  const { t } = useTranslation();
  const [layout, setLayout] = useState<LayoutRectangle>();
  return (
    <View style={styles.hero} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <View style={styles.illustration}>
        {layout && <WelcomeIllustration width={layout.width} maxHeight={layout.height} />}
      </View>
      <Text variant="title">{t('auth.welcome.appName')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    minHeight: 112,
    marginHorizontal: -sizes.gutter,
    paddingHorizontal: sizes.gutter,
    marginBottom: spacing.xs,
  },
  illustration: { position: 'absolute', left: 0, bottom: 0 },
});
