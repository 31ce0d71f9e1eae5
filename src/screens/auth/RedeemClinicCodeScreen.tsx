import { useTranslation } from 'react-i18next';
import { useAccount } from '@/api/account';
import { useRedeemClinicCode } from '@/api/clinicCodes';
import type { RootScreenProps } from '@/navigation/types';
import { ClinicCodeForm } from './ClinicCodeForm';

export function RedeemClinicCodeScreen({ navigation }: RootScreenProps<'RedeemClinicCode'>) {
  const { t } = useTranslation();
  const hasConsent = Boolean(useAccount().data?.analysisConsentAt);
  const redeemCode = useRedeemClinicCode();
  return (
    <ClinicCodeForm
      isConsentRequired={!hasConsent}
      submitLabel={t('auth.clinicCode.redeem')}
      request={redeemCode}
      onSubmit={({ code }) =>
        redeemCode.mutate(
          { code, analysisConsentAccepted: hasConsent ? undefined : true },
          { onSuccess: ({ id }) => navigation.replace('AnalysisResult', { analysisId: id }) },
        )
      }
    />
  );
}
