import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChangeLanguage } from '@/api/profile';
import { ListRow } from '@/components/ui/List';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { getLanguage } from '@/locales/i18n';
import type { Language } from '@/locales/resources';
import { showToast } from '@/store/toast';
import { spacing } from '@/theme';

const LANGUAGES: Language[] = ['pt-BR', 'en'];

export function LanguageSwitch() {
  const { t, i18n } = useTranslation();
  const changeLanguage = useChangeLanguage();
  // `t` is bound to the language of this render, and the message must use the new language.
  const onError = () => showToast(i18n.t('profile.language.notSaved'));

  return (
    <Column style={styles.switch}>
      <ListRow
        icon={TranslateIcon}
        title={t('profile.language.title')}
        description={t('profile.language.hint')}
      />
      <SegmentedControl
        options={LANGUAGES.map((value) => ({ value, label: t(`profile.language.names.${value}`) }))}
        value={getLanguage()}
        onChange={(language) => changeLanguage(language).catch(onError)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  switch: { paddingBottom: spacing.md },
});
