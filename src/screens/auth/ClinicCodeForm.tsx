import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import type { Schemas } from '@/api/types';
import { createFieldSchemas } from '@/components/account/fieldSchemas';
import { PhoneField } from '@/components/account/PhoneField';
import { CheckboxField } from '@/components/ui/CheckboxField';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { type FormProps, FormScreen } from '@/components/ui/FormScreen';
import { MaskedField } from '@/components/ui/MaskedField';
import { fonts } from '@/theme';

const CODE_TEMPLATE = 'XXXX-XXXX';
const CODE_MASK = [...CODE_TEMPLATE].map((symbol) => (symbol === 'X' ? /[A-Z\d]/ : symbol));

/** An edit in the middle leaves the text unmasked. The server ignores case, spaces and hyphens. */
const CODE_PATTERN = /^[\s-]*([a-z\d][\s-]*){8}$/i;

interface ClinicCodeFormProps extends FormProps<Schemas['ClinicCodeRequest']> {
  defaultValues?: Schemas['ClinicCodeRequest'];
  /** The phone has its own limit on wrong codes, for when the network's is used up. */
  isPhoneRequired?: boolean;
  isConsentRequired?: boolean;
  submitLabel: string;
}

export function ClinicCodeForm({
  defaultValues,
  isPhoneRequired,
  isConsentRequired,
  onSubmit,
  ...props
}: ClinicCodeFormProps) {
  const { t } = useTranslation();
  const code = v.pipe(v.string(), v.regex(CODE_PATTERN, t('auth.clinicCode.incomplete')));
  const fields = createFieldSchemas(t);
  const { control, handleSubmit } = useForm({
    defaultValues: {
      code: defaultValues?.code ?? '',
      phone: defaultValues?.phone ?? '',
      consent: false,
    },
    resolver: createFormResolver(
      v.object({
        code,
        phone: isPhoneRequired ? fields.phone : v.string(),
        consent: isConsentRequired ? fields.analysisConsent : v.boolean(),
      }),
    ),
  });
  const submitCode = handleSubmit((values) =>
    onSubmit({ code: values.code, phone: values.phone || undefined }),
  );

  return (
    <FormScreen
      subject="clinic"
      title={t('auth.clinicCode.title')}
      description={t(`auth.clinicCode.${isPhoneRequired ? 'phoneDescription' : 'description'}`)}
      onSubmit={submitCode}
      {...props}
    >
      <MaskedField
        control={control}
        name="code"
        label={t('auth.clinicCode.label')}
        hint={t('auth.clinicCode.hint')}
        placeholder={CODE_TEMPLATE}
        mask={CODE_MASK}
        normalizeText={(text) => text.toUpperCase()}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={() => submitCode()}
        contentStyle={styles.code}
      />
      {isPhoneRequired && <PhoneField control={control} name="phone" autoFocus />}
      {isConsentRequired && (
        <CheckboxField
          control={control}
          name="consent"
          label={t('auth.clinicCode.analysisConsent')}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.medium, fontSize: 22, letterSpacing: 4 },
});
