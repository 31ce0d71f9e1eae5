import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import type { Schemas } from '@/api/types';
import { createFieldSchemas } from '@/components/account/fieldSchemas';
import { PhoneField } from '@/components/account/PhoneField';
import { CheckboxField } from '@/components/ui/CheckboxField';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { type FormProps, FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { getGuardianMode } from '@/domain/age';
import { normalizePhone } from '@/domain/phone';
import { TEXT_LIMITS } from '@/domain/textLimits';
import { formatPhone } from '@/formatting/phone';

export function toGuardianRequest({
  name,
  phone,
}: Schemas['Guardian']): Schemas['GuardianRequest'] {
  return { name, phone: formatPhone(phone), acknowledged: true };
}

function createGuardianSchema(t: TFunction, minorPhone: string) {
  const isDistinctPhone = (phone: string) => normalizePhone(phone) !== normalizePhone(minorPhone);
  return v.object({
    name: v.pipe(
      v.string(),
      v.trim(),
      v.minLength(TEXT_LIMITS.guardianName.minLength, t('auth.guardian.nameRequired')),
    ),
    phone: v.pipe(
      createFieldSchemas(t).phone,
      v.check(isDistinctPhone, t('auth.errors.guardian_phone_not_distinct')),
    ),
    acknowledged: v.pipe(
      v.boolean(),
      v.check((isChecked) => isChecked, t('auth.guardian.confirmationRequired')),
    ),
  });
}

interface GuardianFormProps extends FormProps<Schemas['GuardianRequest']> {
  minor: { age: number; phone: string };
  defaultValues?: Schemas['GuardianRequest'];
  /** Replaces the texts of the first guardian step. */
  texts?: { title: string; description: string };
  header?: ReactNode;
  /** Precedes the fields. */
  notice?: ReactNode;
  /** Follows the fields. */
  children?: ReactNode;
}

export function GuardianForm({
  minor,
  defaultValues,
  texts,
  notice,
  onSubmit,
  children,
  ...screenProps
}: GuardianFormProps) {
  const { t } = useTranslation();
  const mode = getGuardianMode(minor.age);
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: defaultValues ?? { name: '', phone: '', acknowledged: false },
    resolver: createFormResolver(createGuardianSchema(t, minor.phone)),
  });

  return (
    <FormScreen
      subject="family"
      title={t('auth.guardian.title')}
      description={t(`auth.guardian.description.${mode}`)}
      submitLabel={t('common.continue')}
      onSubmit={handleSubmit(({ name, phone }) => onSubmit({ name, phone, acknowledged: true }))}
      {...texts}
      {...screenProps}
    >
      {notice}
      {/* Autofill is off, because it would offer the minor's own name and number. */}
      <FormTextField
        control={control}
        name="name"
        label={t('auth.guardian.name')}
        maxLength={TEXT_LIMITS.guardianName.maxLength}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <PhoneField
        control={control}
        name="phone"
        label={t('auth.guardian.phone')}
        autoComplete="off"
      />
      <CheckboxField
        control={control}
        name="acknowledged"
        label={t(`auth.guardian.confirmation.${mode}`)}
      />
      {children}
    </FormScreen>
  );
}
