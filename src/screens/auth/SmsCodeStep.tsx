import { useTranslation } from 'react-i18next';
import type { Write } from '@/api/useWrite';
import { keepPhoneOnOneLine } from '@/components/account/keepPhoneOnOneLine';
import { ResendButton } from '@/components/account/ResendButton';
import { SmsCodeField } from '@/components/account/SmsCodeField';
import { useSmsCodeForm } from '@/components/account/useSmsCodeForm';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';

interface SmsCodeStepProps<Data> {
  phone: string;
  confirmation: Write<Data, string>;
  onResend: () => Promise<unknown>;
}

/** The step that proves a phone which must not have an account yet. */
export function SmsCodeStep<Data>({ phone, confirmation, onResend }: SmsCodeStepProps<Data>) {
  const { t } = useTranslation();
  const { control, submitCode } = useSmsCodeForm(confirmation);

  const resendCode = () => {
    confirmation.reset();
    return onResend();
  };

  return (
    <FormScreen
      subject="smsCode"
      title={t('auth.smsCode.title')}
      description={t('auth.smsCode.description', { phone: keepPhoneOnOneLine(phone) })}
      submitLabel={t('auth.smsCode.submit')}
      request={confirmation}
      onSubmit={submitCode}
    >
      <Column gap="xs">
        <SmsCodeField control={control} name="code" autoFocus onComplete={submitCode} />
        <ResendButton onResend={resendCode} />
      </Column>
      <Notice tone="neutral" message={t('auth.smsCode.registeredHint')} />
    </FormScreen>
  );
}
