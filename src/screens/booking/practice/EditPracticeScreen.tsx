import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/errors';
import { useChangePracticeDetails } from '@/api/professionalArea';
import { useHealthPlans } from '@/api/professionals';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { FormTextField } from '@/components/ui/FormTextField';
import { BackHeader, SectionHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { LongTextField } from '@/components/ui/LongTextField';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TEXT_LIMITS } from '@/domain/textLimits';
import { formatArea } from '@/formatting/practice';
import type { RootScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toast';
import { ProfessionalIdentity } from '../ProfessionalIdentity';
import { LabelsField } from './LabelsField';
import {
  createPracticeSchema,
  getPracticeChanges,
  type PracticeValues,
  toPracticeValues,
} from './practiceForm';

const SUGGESTED_HEALTH_PLAN_COUNT = 10;
const SUGGESTED_FOCUS_AREAS = [
  'acne',
  'spots',
  'darkSkin',
  'sensitiveSkin',
  'hair',
  'teenagers',
] as const;

export function EditPracticeScreen({ navigation, route }: RootScreenProps<'EditPractice'>) {
  const { professional } = route.params;
  const { t } = useTranslation();
  const write = useChangePracticeDetails();
  const healthPlans = useHealthPlans({ city: professional.city }).data?.items ?? [];
  const [initialValues] = useState(() => toPracticeValues(professional));
  const { control, handleSubmit, setError, formState } = useForm<PracticeValues>({
    defaultValues: initialValues,
    resolver: createFormResolver(createPracticeSchema(t)),
  });

  // An effect, so that `DiscardGuard` is disabled before `goBack` runs.
  useEffect(() => {
    if (!write.isSuccess) return;
    showToast(t('booking.professionalArea.practice.saved'));
    navigation.goBack();
  }, [write.isSuccess, navigation, t]);

  const saveChanges = handleSubmit((values) =>
    write.mutate(getPracticeChanges(initialValues, values), {
      onError: (error) => {
        if (!hasErrorCode(error, 'invalid_practice_phone')) return;
        setError(
          'practicePhone',
          { message: t('booking.errors.invalid_practice_phone') },
          { shouldFocus: true },
        );
      },
    }),
  );

  const header = (
    <BackHeader title={t('booking.professionalArea.practice.title')}>
      <IconButton
        icon={EyeIcon}
        accessibilityLabel={t('booking.professionalArea.practice.viewAsPatient')}
        onPress={() => navigation.navigate('ProfessionalDetail', { professional })}
      />
    </BackHeader>
  );
  const footer = (
    <>
      <ErrorNotice
        error={hasErrorCode(write.error, 'invalid_practice_phone') ? null : write.error}
      />
      <Button
        label={t('booking.professionalArea.practice.save')}
        isLoading={write.isPending}
        onPress={saveChanges}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Card>
        <Column gap="md">
          <ProfessionalIdentity professional={professional} />
          <Text variant="caption" color="textSecondary">
            {t('booking.professionalArea.practice.operatorFields')}
          </Text>
        </Column>
      </Card>
      <SectionHeader title={t('booking.practice.title')} />
      <FormTextField
        control={control}
        name="streetAddress"
        label={t('booking.professionalArea.practice.streetAddress')}
        placeholder={t('booking.professionalArea.practice.streetAddressPlaceholder')}
        hint={formatArea(professional)}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="practicePhone"
        label={t('booking.professionalArea.practice.phone')}
        placeholder="(00) 0000-0000"
        keyboardType="phone-pad"
      />
      <FormTextField
        control={control}
        name="fee"
        label={t('booking.professionalArea.practice.fee')}
        placeholder="300"
        keyboardType="decimal-pad"
      />
      <LabelsField
        control={control}
        name="healthPlans"
        suggestions={healthPlans.slice(0, SUGGESTED_HEALTH_PLAN_COUNT).map(({ name }) => name)}
      />
      <SectionHeader title={t('booking.professionalArea.practice.about')} />
      <LongTextField
        control={control}
        name="biography"
        label={t('booking.professionalArea.practice.biography')}
        placeholder={t('booking.professionalArea.practice.biographyPlaceholder')}
        limit={TEXT_LIMITS.biography.maxLength}
      />
      <LabelsField
        control={control}
        name="focusAreas"
        suggestions={SUGGESTED_FOCUS_AREAS.map((key) =>
          t(`booking.professionalArea.practice.suggestions.${key}`),
        )}
      />
      <DiscardGuard hasUnsentText={formState.isDirty && !write.isSuccess} />
    </Screen>
  );
}
