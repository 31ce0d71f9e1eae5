import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { TEXT_LIMITS } from '@/domain/textLimits';
import type { FieldProps } from './fieldProps';

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: FieldProps<Values> & { isNew?: boolean }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={t('auth.fields.password')}
      hint={
        isNew ? t('auth.fields.passwordHint', { count: TEXT_LIMITS.password.minLength }) : undefined
      }
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? EyeSlashIcon : EyeIcon}
          accessibilityLabel={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
