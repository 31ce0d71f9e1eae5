import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import type { Schemas } from '@/api/types';
import { createFieldSchemas } from '@/components/account/fieldSchemas';
import { ResendButton } from '@/components/account/ResendButton';
import { SmsCodeField } from '@/components/account/SmsCodeField';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { type FormProps, FormScreen } from '@/components/ui/FormScreen';

interface GuardianCodesFormProps extends FormProps<
  Omit<Schemas['GuardianChangeConfirmation'], 'name'>
> {
  newGuardianName: string;
  /** Present when the current guardian's code is needed too. */
  currentGuardianName: string | undefined;
  onResend: () => Promise<unknown>;
}

export function GuardianCodesForm(props: GuardianCodesFormProps) {
  const { newGuardianName, currentGuardianName, request, onSubmit, onResend } = props;
  const { t } = useTranslation();
  const { smsCode } = createFieldSchemas(t);
  const hasTwoCodes = currentGuardianName !== undefined;
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { currentGuardianCode: '', newGuardianCode: '' },
    resolver: createFormResolver(
      v.object({
        currentGuardianCode: hasTwoCodes ? smsCode : v.string(),
        newGuardianCode: smsCode,
      }),
    ),
  });
  const submitCodes = handleSubmit(({ currentGuardianCode, newGuardianCode }) =>
    onSubmit({ currentGuardianCode: currentGuardianCode || undefined, newGuardianCode }),
  );

  return (
    <FormScreen
      subject="smsCode"
      title={t(hasTwoCodes ? 'auth.changeGuardian.codesTitle' : 'auth.changeGuardian.codeTitle')}
      description={t(
        hasTwoCodes
          ? 'auth.changeGuardian.codesDescription'
          : 'auth.changeGuardian.codeDescription',
      )}
      submitLabel={t('auth.smsCode.submit')}
      request={request}
      onSubmit={submitCodes}
    >
      {hasTwoCodes && (
        <SmsCodeField
          control={control}
          name="currentGuardianCode"
          label={t('auth.changeGuardian.currentCode', { name: currentGuardianName })}
          onComplete={() => setFocus('newGuardianCode')}
        />
      )}
      <SmsCodeField
        control={control}
        name="newGuardianCode"
        label={t('auth.changeGuardian.code', { name: newGuardianName })}
        onComplete={submitCodes}
      />
      <ResendButton onResend={onResend} />
    </FormScreen>
  );
}
