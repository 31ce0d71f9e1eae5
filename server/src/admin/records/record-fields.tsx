import { mapKeys } from '../../common/map-keys.js';
import { TONES } from '../../operations/catalog-status/routine-coverage.js';
import {
  BOOLEAN_LABELS,
  CATEGORY_LABELS,
  CONCERN_LABELS,
  SKIN_TYPE_LABELS,
  SPECIALTY_LABELS,
  TEXTURE_LABELS,
} from '../../operations/labels.js';
import type { ListName } from '../../operations/lists/record-list.js';
import { Card } from '../ui/card.js';
import { ChoiceField, SelectField, TextAreaField, TextField } from '../ui/fields.js';
import { ROMAN_TONES } from '../ui/format.js';
import { getFieldLabel } from './list-texts.js';

// A field is named after its import column, and holds the text of that column's cell.

const TONE_OPTIONS = mapKeys(TONES.map(String), (tone) => `Tom ${ROMAN_TONES[Number(tone) - 1]}`);

const TIME_ZONE_OPTIONS = {
  'America/Noronha': 'Fernando de Noronha (Brasília + 1 h)',
  'America/Sao_Paulo': 'Horário de Brasília',
  'America/Manaus': 'Manaus (Brasília − 1 h)',
  'America/Rio_Branco': 'Rio Branco (Brasília − 2 h)',
};

const createNamer = (listName: ListName) => (name: string) => ({
  name,
  label: getFieldLabel(listName, name),
});

function ProductFields() {
  const field = createNamer('products');
  const booleanOptions = Object.values(BOOLEAN_LABELS);
  return (
    <>
      <Card title="Identificação">
        <TextField {...field('name')} />
        <div class="field-row">
          <TextField {...field('brand')} />
          <TextField {...field('sku')} hint="O mesmo das suas planilhas." />
        </div>
        <div class="field-row">
          <SelectField
            {...field('category')}
            options={Object.values(CATEGORY_LABELS)}
            emptyLabel="Escolha"
          />
          <TextField {...field('size')} placeholder="30 ml" isOptional />
        </div>
      </Card>
      <Card title="Para quem é">
        <ChoiceField
          {...field('skin_types')}
          type="checkbox"
          options={Object.values(SKIN_TYPE_LABELS)}
        />
        <ChoiceField
          {...field('concerns')}
          type="checkbox"
          options={Object.values(CONCERN_LABELS)}
          hint="Sem nenhuma marcada, o Viço deduz pelos ativos."
          isOptional
        />
        <div class="field-row">
          <SelectField {...field('min_tone')} options={TONE_OPTIONS} />
          <SelectField {...field('max_tone')} options={TONE_OPTIONS} />
        </div>
      </Card>
      <Card title="Fórmula">
        <TextAreaField
          {...field('ingredients')}
          rows={4}
          hint="Cole a lista inteira do rótulo, na ordem em que aparece."
        />
        <div class="field-row">
          <SelectField
            {...field('ingredients_complete')}
            options={booleanOptions}
            emptyLabel="O Viço decide pelo texto"
            hint="Responda Sim se o rótulo tem poucos ingredientes."
          />
          <TextField {...field('key_ingredients')} hint="Separados por vírgula." isOptional />
        </div>
        <div class="field-row">
          <SelectField
            {...field('texture')}
            options={Object.values(TEXTURE_LABELS)}
            emptyLabel="Não informada"
            isOptional
          />
          <TextField {...field('spf')} inputMode="numeric" isOptional />
          <SelectField {...field('is_tinted')} options={booleanOptions.toReversed()} />
        </div>
        <TextField
          name="image_url"
          label="Link de uma foto em outro site"
          type="url"
          hint="Prefira enviar a foto: o outro site vê quem abre o produto, e por isso entra no aviso de privacidade."
          isOptional
        />
      </Card>
    </>
  );
}

function OfferFields({ isNew, storeNames }: RecordFieldsProps) {
  const field = createNamer('offers');
  return (
    <Card>
      <div class="field-row">
        <TextField name="sku" label="Código do produto" isReadOnly={!isNew} />
        {isNew ? (
          <SelectField {...field('store')} options={storeNames} emptyLabel="Escolha" />
        ) : (
          <TextField {...field('store')} isReadOnly />
        )}
      </div>
      <TextField
        {...field('price')}
        label="Preço (R$)"
        inputMode="decimal"
        placeholder="59,90"
        hint="De uma unidade, sem frete. Ao salvar, ele conta como verificado agora."
      />
      <TextField
        {...field('url')}
        type="url"
        placeholder="https://"
        hint="A página do produto no site da loja."
      />
    </Card>
  );
}

function StoreFields() {
  return (
    <Card>
      <TextField name="store" label="Nome" hint="Como aparece no app e nas planilhas de ofertas." />
      <TextField
        name="host"
        label="Site"
        placeholder="loja.com.br"
        hint="Os links das ofertas precisam ser deste site."
      />
    </Card>
  );
}

function ProfessionalFields() {
  const field = createNamer('professionals');
  return (
    <>
      <Card title="Quem atende">
        <div class="field-row">
          <TextField {...field('name')} placeholder="Dra. Ana Lima" />
          <TextField
            {...field('phone')}
            type="tel"
            mask="phone"
            hint="Para entrar no app. Não aparece no perfil."
          />
        </div>
        <div class="field-row">
          <SelectField
            {...field('specialty')}
            options={Object.values(SPECIALTY_LABELS)}
            emptyLabel="Escolha"
          />
          <TextField {...field('registration')} placeholder="CRM-PE 12345" />
          <TextField name="rqe" label="RQE" inputMode="numeric" isOptional />
        </div>
      </Card>
      <Card title="Onde atende">
        <div class="field-row">
          <TextField {...field('city')} placeholder="Recife, PE" />
          <TextField {...field('address_area')} />
        </div>
        <TextField {...field('street_address')} isOptional />
        <div class="field-row">
          <TextField
            {...field('lat')}
            placeholder="-8,0452"
            hint="No Google Maps, clique com o botão direito no endereço, copie os números e cole aqui."
          />
          <TextField {...field('lng')} placeholder="-34,9011" />
        </div>
        <div class="field-row">
          <TextField {...field('practice_phone')} type="tel" isOptional />
          <SelectField
            {...field('time_zone')}
            options={TIME_ZONE_OPTIONS}
            emptyLabel="O da cidade"
          />
        </div>
      </Card>
      <Card title="Apresentação" description="O profissional também edita estes dados no app.">
        <div class="field-row">
          <TextField name="fee" label="Valor da consulta (R$)" inputMode="decimal" isOptional />
          <TextField {...field('health_plans')} hint="Separados por vírgula." isOptional />
        </div>
        <TextField {...field('focus_areas')} hint="Separadas por vírgula." isOptional />
        <TextAreaField {...field('biography')} isOptional />
      </Card>
    </>
  );
}

export interface RecordFieldsProps {
  isNew: boolean;
  storeNames: string[];
}

export const RECORD_FIELDS = {
  products: ProductFields,
  offers: OfferFields,
  stores: StoreFields,
  professionals: ProfessionalFields,
} satisfies Record<ListName, unknown>;

export const NEW_RECORD_VALUES = { min_tone: '1', max_tone: '6' };
