import { useNavigation } from '@react-navigation/native';
import { ChartLineUpIcon } from 'phosphor-react-native/src/icons/ChartLineUp';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGrantAnalysisConsent } from '@/api/account';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { CloseButton } from '@/components/ui/CloseButton';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { PageTitle } from '@/components/ui/Headers';
import { ListCard, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { showToast } from '@/store/toast';

const ASSURANCES = [
  { key: 'photo', icon: LockSimpleIcon },
  { key: 'result', icon: ChartLineUpIcon },
  { key: 'identity', icon: EyeSlashIcon },
] as const;

interface IntroStepProps {
  hasConsent: boolean;
  /** Called once the account has the consent. */
  onContinue: () => void;
}

/** Shows the purpose of the camera before the permission prompt, and records the consent. */
export function IntroStep({ hasConsent, onContinue }: IntroStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const grantConsent = useGrantAnalysisConsent();
  const [isChecked, setIsChecked] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  // The footer limits the font scale, and a consent must be readable at the user's size.
  const isConsentScrolling = useIsLargeText();

  const submitConsent = () => {
    setWasSubmitted(true);
    if (hasConsent) onContinue();
    // The callbacks of `mutate` are dropped on unmount, which the new consent can cause.
    else if (isChecked) grantConsent.mutateAsync().then(onContinue, () => undefined);
    else if (isConsentScrolling) showToast(t('common.checkboxRequired'));
  };

  const consent = !hasConsent && (
    <Checkbox
      label={t('analysis.intro.consent')}
      isChecked={isChecked}
      onChange={setIsChecked}
      error={wasSubmitted && !isChecked ? t('analysis.intro.consentMissing') : undefined}
    />
  );

  return (
    <Screen
      header={<CloseButton />}
      footer={
        <>
          <ErrorNotice error={grantConsent.error} />
          {!isConsentScrolling && consent}
          <Button
            label={t('common.continue')}
            isLoading={grantConsent.isPending}
            onPress={submitConsent}
          />
        </>
      }
    >
      <PageTitle
        title={t('analysis.intro.title')}
        description={t('analysis.intro.description')}
        subject="privacy"
      />
      <ListCard>
        {ASSURANCES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`analysis.intro.${key}Title`)}
            description={t(`analysis.intro.${key}Body`)}
          />
        ))}
      </ListCard>
      {isConsentScrolling && consent}
      <Button
        variant="link"
        isCompact
        label={t('analysis.intro.privacyNotice')}
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
    </Screen>
  );
}
