import { useTranslation } from 'react-i18next';
import { useAccount } from '@/api/account';
import { useAnalysisHistory } from '@/api/analysis';
import type { Sharing } from '@/api/appointments';
import { Checkbox } from '@/components/ui/Checkbox';
import { Column } from '@/components/ui/Stack';

/** The analysis that the user can share: the latest, and only with the analysis consent. */
export function useShareableAnalysis() {
  const hasConsent = Boolean(useAccount().data?.analysisConsentAt);
  const latestAnalysis = useAnalysisHistory().data?.[0];
  return hasConsent ? latestAnalysis : undefined;
}

interface SharingOptionsProps {
  analysisLabel: string;
  value: Sharing;
  onChange: (value: Sharing) => void;
}

/** Two separate consents. The second is offered only with the first, and never starts checked. */
export function SharingOptions({ analysisLabel, value, onChange }: SharingOptionsProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Checkbox
        label={analysisLabel}
        isChecked={value.shareAnalysis}
        onChange={(shareAnalysis) => onChange({ shareAnalysis, shareContext: false })}
      />
      {value.shareAnalysis && (
        <Checkbox
          label={t('booking.sharing.context')}
          isChecked={value.shareContext}
          onChange={(shareContext) => onChange({ shareAnalysis: true, shareContext })}
        />
      )}
    </Column>
  );
}
