import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useTranslation } from 'react-i18next';
import { useConfirmGuardian, useGuardianCodeStatus, useSetGuardian } from '@/api/guardian';
import type { Schemas } from '@/api/types';
import { ResendButton } from '@/components/account/ResendButton';
import { SmsCodeField } from '@/components/account/SmsCodeField';
import { useSmsCodeForm } from '@/components/account/useSmsCodeForm';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListCard, ListRow } from '@/components/ui/List';
import { Column } from '@/components/ui/Stack';
import { PendingAccountActions } from './PendingAccountActions';

interface GuardianCodeStepProps {
  guardian: Schemas['GuardianRequest'];
  onCorrect: () => void;
}

/** The field for the guardian's code, or a send button when no code is open. */
export function GuardianCodeStep({ guardian, onCorrect }: GuardianCodeStepProps) {
  const { t } = useTranslation();
  const codeStatus = useGuardianCodeStatus();
  const setGuardian = useSetGuardian();
  const confirmGuardian = useConfirmGuardian();
  const { control, submitCode } = useSmsCodeForm(confirmGuardian);
  // While the status is unknown the field stays, because the guardian may hold a valid code.
  const isCodeOpen = codeStatus.data?.isOpen ?? true;

  const openCodeProps = {
    description: t('auth.guardian.pendingDescription'),
    submitLabel: t('auth.smsCode.submit'),
    request: confirmGuardian,
    onSubmit: submitCode,
  };
  const closedCodeProps = {
    description: t('auth.guardian.noCodeDescription'),
    submitLabel: t('auth.guardian.sendCode'),
    request: setGuardian,
    onSubmit: () => {
      confirmGuardian.reset();
      setGuardian.mutate(guardian);
    },
  };

  const resendCode = () => {
    confirmGuardian.reset();
    return setGuardian.mutateAsync(guardian);
  };

  return (
    <FormScreen
      header={null}
      subject="family"
      title={t('auth.guardian.pendingTitle')}
      {...(isCodeOpen ? openCodeProps : closedCodeProps)}
    >
      <ListCard>
        <ListRow
          icon={UserIcon}
          title={guardian.name}
          description={guardian.phone}
          trailing={
            <Button
              variant="link"
              isCompact
              label={t('auth.guardian.correct')}
              accessibilityLabel={t('auth.guardian.correctLabel')}
              onPress={onCorrect}
            />
          }
        />
      </ListCard>
      {isCodeOpen && (
        <Column gap="xs">
          <SmsCodeField control={control} name="code" onComplete={submitCode} />
          <ResendButton onResend={resendCode} />
        </Column>
      )}
      <PendingAccountActions />
    </FormScreen>
  );
}
