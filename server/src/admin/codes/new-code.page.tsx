import type { ClinicCodeRow } from '../../clinic-codes/clinic-codes.tables.js';
import { mapKeys } from '../../common/map-keys.js';
import { TONES } from '../../operations/catalog-status/routine-coverage.js';
import { formatDate } from '../../operations/format-values.js';
import { CONCERN_LABELS, SKIN_TYPE_LABELS } from '../../operations/labels.js';
import type { FormState } from '../http/posted-form.js';
import { Button } from '../ui/buttons.js';
import { Card } from '../ui/card.js';
import { ChoiceField, TextField } from '../ui/fields.js';
import { Form } from '../ui/form.js';
import { formatDateTime, ROMAN_TONES } from '../ui/format.js';
import { Page } from '../ui/layout.js';
import { Notice } from '../ui/status.js';
import { NEW_CODE_PATH } from './code-paths.js';

const TONE_OPTIONS = mapKeys(TONES.map(String), (tone) => ROMAN_TONES[Number(tone) - 1] ?? '');

interface NewCodePageProps {
  state: FormState;
  /** The patient's code that sending this form would revoke. */
  openCode?: ClinicCodeRow;
}

export function NewCodePage({ state, openCode }: NewCodePageProps) {
  const isBlank = Object.keys(state.values).length === 0;
  return (
    <Page
      title="Enviar uma análise ao *paciente*"
      description="Ele recebe um código por SMS e vê o resultado no app."
    >
      <Form
        action={NEW_CODE_PATH}
        state={state}
        hiddenValues={{ replacedCodeId: openCode?.id ?? undefined }}
      >
        {openCode && (
          <Notice
            tone="warning"
            role="alert"
            title="Este celular já tem um código que ainda não foi usado"
          >
            Ele foi emitido em {formatDateTime(openCode.createdAt)}, para quem nasceu em{' '}
            {formatDate(openCode.birthDate)}. Enviar outro cancela o anterior.
          </Notice>
        )}
        <div class="columns columns-even">
          <Card title="Paciente">
            <div class="field-row">
              <TextField
                name="phone"
                label="Celular"
                type="tel"
                mask="phone"
                placeholder="(11) 91234-5678"
                hasAutofocus={isBlank}
              />
              <TextField
                name="birthDate"
                label="Data de nascimento"
                inputMode="numeric"
                mask="date"
                placeholder="dd/mm/aaaa"
              />
            </div>
            <ChoiceField
              name="skinType"
              label="Tipo de pele"
              type="radio"
              options={SKIN_TYPE_LABELS}
            />
            <ChoiceField
              name="tone"
              label="Fototipo"
              type="radio"
              options={TONE_OPTIONS}
              renderMark={(tone) => <span class={`swatch swatch-${tone}`} />}
            />
          </Card>
          <Card title="Medidas, de 0 a 100">
            <div class="field-row">
              <TextField
                name="texture"
                label="Textura"
                inputMode="numeric"
                hint="100 é a pele mais lisa."
              />
              <TextField
                name="oiliness"
                label="Oleosidade"
                inputMode="numeric"
                hint="100 é a mais oleosa."
              />
            </div>
            <fieldset class="field">
              <legend>
                Intensidade{' '}
                <span class="optional">(0 é nada; deixe em branco o que não foi avaliado)</span>
              </legend>
              <div class="score-grid">
                {Object.entries(CONCERN_LABELS).map(([name, label]) => (
                  <TextField name={name} label={label} inputMode="numeric" />
                ))}
              </div>
            </fieldset>
          </Card>
        </div>
        <div class="actions form-footer">
          <Button variant="primary" icon="paper-plane-tilt" busyLabel="Enviando…">
            {openCode ? 'Cancelar o anterior e enviar' : 'Enviar código por SMS'}
          </Button>
          <span class="muted">
            Confirme o celular com o paciente: quem receber o código vê a análise.
          </span>
        </div>
      </Form>
    </Page>
  );
}
