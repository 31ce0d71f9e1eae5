import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useConnectionText } from '@/hooks/useConnectionText';
import { MessageLayout } from './MessageLayout';

export function OfflineStep() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title } = useConnectionText();
  return (
    <MessageLayout
      subject="offline"
      title={title}
      message={t('analysis.failure.offlineMessage')}
      footer={<Button label={t('common.back')} onPress={() => navigation.goBack()} />}
    />
  );
}
