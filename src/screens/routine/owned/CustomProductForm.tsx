import type { TFunction } from 'i18next';
import type { PropsWithChildren } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import type { OwnedProduct } from '@/api/ownedProducts';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Chip } from '@/components/ui/Chip';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { FieldError } from '@/components/ui/FieldError';
import type { FormProps } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { BackHeader } from '@/components/ui/Headers';
import { LongTextField } from '@/components/ui/LongTextField';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TEXT_LIMITS } from '@/domain/textLimits';
import { capitalize } from '@/formatting/text';

const MAX_SPF = 130;

const CATEGORIES = [
  'cleanser',
  'moisturizer',
  'sunscreen',
  'serum',
  'treatment',
  'toner',
  'eye',
] as const satisfies Schemas['ProductCategory'][];

/** The actives that change where a product goes, or that a concern calls for. */
const ACTIVES = [
  'vitamin_c',
  'niacinamide',
  'retinol',
  'salicylic_acid',
  'glycolic_acid',
  'mandelic_acid',
  'lactic_acid',
  'azelaic_acid',
  'tranexamic_acid',
  'arbutin',
  'hyaluronic_acid',
  'ceramides',
  'panthenol',
  'centella',
  'peptides',
  'caffeine',
] as const satisfies Schemas['Active'][];

const hasSpfField = (category: string | undefined) =>
  category === 'sunscreen' || category === 'moisturizer';

function isValidSpf({ category, spf }: { category?: string; spf: string }): boolean {
  if (!hasSpfField(category)) return true;
  if (spf === '') return category !== 'sunscreen';
  return /^\d+$/.test(spf) && Number(spf) >= 1 && Number(spf) <= MAX_SPF;
}

function createSchema(t: TFunction) {
  const { ownedProductName, ingredientList } = TEXT_LIMITS;
  const limitLength = (limit: number) =>
    v.maxLength<string, number, string>(limit, t('common.tooLong', { limit }));
  return v.pipe(
    v.object({
      name: v.pipe(
        v.string(),
        v.trim(),
        v.nonEmpty(t('routine.owned.form.nameRequired')),
        limitLength(ownedProductName.maxLength),
      ),
      category: v.picklist(CATEGORIES, t('routine.owned.form.categoryRequired')),
      spf: v.pipe(v.string(), v.trim()),
      actives: v.array(v.custom<Schemas['Active']>(() => true)),
      ingredients: v.pipe(v.string(), limitLength(ingredientList.maxLength)),
      isMedicine: v.boolean(),
    }),
    v.forward(
      v.partialCheck([['category'], ['spf']], isValidSpf, t('routine.owned.form.spfInvalid')),
      ['spf'],
    ),
  );
}

type Values = v.InferOutput<ReturnType<typeof createSchema>>;

function ChipGroup({
  label,
  role,
  children,
}: PropsWithChildren<{ label: string; role: 'radiogroup' | 'group' }>) {
  return (
    <Column gap="sm">
      <Text variant="smallStrong" aria-hidden>
        {label}
      </Text>
      <Row role={role} aria-label={label} gap="sm" isWrapping>
        {children}
      </Row>
    </Column>
  );
}

interface CustomProductFormProps extends FormProps<Schemas['ProductDescription']> {
  /** The initial values. */
  product: Partial<OwnedProduct>;
  isSaved: boolean;
}

export function CustomProductForm({ product, request, isSaved, onSubmit }: CustomProductFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm<Values>({
    resolver: createFormResolver(createSchema(t)),
    defaultValues: {
      name: product.name ?? '',
      category: product.category,
      spf: String(product.spf ?? ''),
      actives: product.actives ?? [],
      ingredients: product.ingredients?.join(', ') ?? '',
      isMedicine: product.isMedicine ?? false,
    },
  });
  const category = useWatch({ control, name: 'category' });
  const submitValues = handleSubmit(({ spf, ...values }) =>
    onSubmit({ ...values, spf: hasSpfField(values.category) && spf ? Number(spf) : null }),
  );

  const footer = (
    <>
      <ErrorNotice error={request.error} />
      <FieldError message={formState.errors.category?.message} />
      <Button label={t('common.save')} isLoading={request.isPending} onPress={submitValues} />
    </>
  );
  return (
    <Screen header={<BackHeader title={t('routine.owned.form.title')} />} footer={footer}>
      <FormTextField
        control={control}
        name="name"
        label={t('routine.owned.form.name')}
        placeholder={t('routine.owned.form.namePlaceholder')}
      />
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <ChipGroup role="radiogroup" label={t('routine.owned.form.category')}>
            {CATEGORIES.map((value) => (
              <Chip
                key={value}
                role="radio"
                label={t(`terms.category.${value}`)}
                isSelected={value === field.value}
                onPress={() => field.onChange(value)}
              />
            ))}
          </ChipGroup>
        )}
      />
      {hasSpfField(category) && (
        <FormTextField
          control={control}
          name="spf"
          label={t(
            category === 'sunscreen' ? 'routine.owned.form.spf' : 'routine.owned.form.optionalSpf',
          )}
          inputMode="numeric"
        />
      )}
      <Controller
        control={control}
        name="actives"
        render={({ field: { value: actives, onChange } }) => (
          <ChipGroup role="group" label={t('routine.owned.form.actives')}>
            {ACTIVES.map((active) => (
              <Chip
                key={active}
                role="checkbox"
                label={capitalize(t(`products.active.${active}.name`))}
                isSelected={actives.includes(active)}
                onPress={() =>
                  onChange(
                    actives.includes(active)
                      ? actives.filter((other) => other !== active)
                      : [...actives, active],
                  )
                }
              />
            ))}
          </ChipGroup>
        )}
      />
      <LongTextField
        control={control}
        name="ingredients"
        label={t('routine.owned.form.ingredients')}
        placeholder={t('routine.owned.form.ingredientsPlaceholder')}
        autoCorrect={false}
        limit={TEXT_LIMITS.ingredientList.maxLength}
      />
      <Controller
        control={control}
        name="isMedicine"
        render={({ field }) => (
          <Checkbox
            label={t('routine.owned.form.isMedicine')}
            isChecked={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <DiscardGuard hasUnsentText={formState.isDirty && !isSaved} />
    </Screen>
  );
}
