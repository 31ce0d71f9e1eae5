import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAnalysisHistory } from '@/api/analysis';
import { Notice } from '@/components/ui/Notice';

/** Until the first analysis, "for my skin" can use only the profile. */
export function FirstAnalysisHint() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useAnalysisHistory().data?.length !== 0) return null;
  return (
    <Notice
      message={t('products.analysisHint')}
      onPress={() => navigation.navigate('AnalysisFlow')}
    />
  );
}
