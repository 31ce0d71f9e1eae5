import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionToast } from '@/hooks/useActionToast';
import { ConfirmSheet } from './ConfirmSheet';

interface ConfirmedActionProps {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  runAction: () => Promise<unknown>;
  /** Renders the control that opens the confirmation sheet. */
  children: (openConfirmation: () => void) => ReactNode;
}

/** A list item's destructive action, which runs only after the user confirms it. */
export function ConfirmedAction(props: ConfirmedActionProps) {
  const { successMessage, runAction, children, ...texts } = props;
  const { t } = useTranslation();
  const reportOutcome = useActionToast();
  const [step, setStep] = useState<'idle' | 'confirming' | 'running'>('idle');

  const confirmAction = async () => {
    setStep('running');
    await reportOutcome(runAction(), successMessage);
    setStep('idle');
  };

  return (
    <>
      {children(() => setStep('confirming'))}
      <ConfirmSheet
        {...texts}
        isOpen={step !== 'idle'}
        cancelLabel={t('common.back')}
        isLoading={step === 'running'}
        onConfirm={confirmAction}
        onClose={() => setStep('idle')}
      />
    </>
  );
}
