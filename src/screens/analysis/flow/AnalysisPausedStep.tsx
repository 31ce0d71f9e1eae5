import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { MessageLayout } from './MessageLayout';

/** For a minor whose guardian withdrew the analysis consent. */
export function AnalysisPausedStep() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageLayout
      subject="waiting"
      title={t('family.supervision.analysisTitle')}
      message={t('family.supervision.analysisMessage')}
      footer={<Button label={t('common.back')} onPress={() => navigation.goBack()} />}
    />
  );
}
