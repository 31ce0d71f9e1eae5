import { useNavigation } from '@react-navigation/native';
import { ScanSmileyIcon } from 'phosphor-react-native/src/icons/ScanSmiley';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/api/account';
import { Notice } from '@/components/ui/Notice';

/** Until the skin type is known, a product is checked only against the budget and the exclusions. */
export function FirstAnalysisHint() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useAccount().data?.skin.skinType !== null) return null;
  return (
    <Notice
      icon={ScanSmileyIcon}
      message={t('products.analysisHint')}
      onPress={() => navigation.navigate('AnalysisFlow')}
    />
  );
}
