import { useNavigation } from '@react-navigation/native';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export function CloseButton({ isOnDark, onPress }: { isOnDark?: boolean; onPress?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={XIcon}
      variant={isOnDark ? 'onDark' : 'card'}
      accessibilityLabel={t('common.close')}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
