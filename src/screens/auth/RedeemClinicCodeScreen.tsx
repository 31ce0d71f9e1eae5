import { useTranslation } from 'react-i18next';
import { useRedeemClinicCode } from '@/api/clinicCodes';
import type { RootScreenProps } from '@/navigation/types';
import { ClinicCodeForm } from './ClinicCodeForm';

export function RedeemClinicCodeScreen({ navigation }: RootScreenProps<'RedeemClinicCode'>) {
  const { t } = useTranslation();
  const redeemCode = useRedeemClinicCode();
  return (
    <ClinicCodeForm
      submitLabel={t('auth.clinicCode.redeem')}
      request={redeemCode}
      onSubmit={(values) =>
        redeemCode.mutate(values, {
          onSuccess: ({ id }) => navigation.replace('AnalysisResult', { analysisId: id }),
        })
      }
    />
  );
}
