import { BIRTH_DATE_REASONS, GUARDIAN_REASONS } from '../../operations/audit/audit.js';
import type { HistoryItem } from '../../operations/audit/audit.queries.js';
import type { AccountSummary } from '../../operations/corrections/account-corrections.service.js';
import { formatDate, formatInstant, formatPhone } from '../../operations/format-values.js';
import { RecordHistory } from '../history/record-history.js';
import type { FormState } from '../http/posted-form.js';
import { Button, LinkButton } from '../ui/buttons.js';
import { Card, Facts } from '../ui/card.js';
import { ConfirmPage } from '../ui/confirm-page.js';
import { TextField } from '../ui/fields.js';
import { Form } from '../ui/form.js';
import { Page } from '../ui/layout.js';
import { ReasonFields } from '../ui/reason-fields.js';
import { Notice } from '../ui/status.js';
import { ACCOUNTS_PATH } from './account-search.page.js';

const NOTE_HINT =
  'Fica no histórico até a conta ser excluída, e a pessoa pode lê-la ao exportar os dados.';

export const getAccountPath = ({ id }: AccountSummary) => `${ACCOUNTS_PATH}/${id}`;

/** A correction that does more than change the date, and waits for a second click. */
export interface AgeWarning {
  birthDate: string;
  kind: 'under_minimum_age' | 'stricter_rules';
  age: number;
}

interface AccountPageProps {
  account: AccountSummary;
  /** Accounts that sign in with the same phone. */
  otherAccounts: AccountSummary[];
  history: HistoryItem[];
  state: FormState;
  warning?: AgeWarning;
}

function AgeNotice({ kind, age, birthDate }: AgeWarning) {
  const ageText = `Com ${formatDate(birthDate)}, a pessoa tem ${age} ${age === 1 ? 'ano' : 'anos'}`;
  if (kind === 'under_minimum_age') {
    return (
      <Notice tone="danger" role="alert" title={ageText}>
        O Viço é para quem tem 13 anos ou mais. Confirmar exclui a conta e todos os dados dela, e
        não dá para desfazer.
      </Notice>
    );
  }
  return (
    <Notice tone="warning" role="alert" title={ageText}>
      A conta pode ficar bloqueada até um responsável ser informado ou confirmar. A rotina perde os
      produtos só para adultos, e as medidas de linhas de expressão e a resposta sobre gestação são
      apagadas.
    </Notice>
  );
}

function SubmitButton({ warning }: { warning?: AgeWarning }) {
  if (warning?.kind === 'under_minimum_age')
    return <Button variant="danger">Excluir a conta</Button>;
  return <Button variant="primary">{warning ? 'Está certo, corrigir' : 'Corrigir a data'}</Button>;
}

export function AccountPage({ account, otherAccounts, history, state, warning }: AccountPageProps) {
  const { phone, birthDate, age, status, createdAt, guardianPhoneSuffix } = account;
  const hiddenValues = { storedBirthDate: birthDate, confirmedBirthDate: warning?.birthDate };
  return (
    <Page
      title={`Conta ${formatPhone(phone)}`}
      back={{ href: ACCOUNTS_PATH, label: 'Buscar outra conta' }}
    >
      {otherAccounts.map((other) => (
        <Notice tone="warning" title="Outra conta também entra com este celular">
          <a href={getAccountPath(other)}>
            Ver a conta com nascimento em {formatDate(other.birthDate)}
          </a>
        </Notice>
      ))}
      <Card>
        <Facts
          items={[
            ['Nascimento', formatDate(birthDate)],
            ['Idade', `${age} anos`],
            ['Situação', status === 'active' ? 'Ativa' : 'Aguarda responsável'],
            ['Criada em', formatInstant(createdAt).date],
          ]}
        />
      </Card>
      <div class="columns">
        <Form
          action={`${getAccountPath(account)}/birth-date`}
          state={state}
          hiddenValues={hiddenValues}
        >
          {warning && <AgeNotice {...warning} />}
          <Card
            title="Corrigir a data de nascimento"
            description="Antes, confirme que o pedido é da própria pessoa ou do responsável."
          >
            <TextField
              name="birthDate"
              label="Data correta"
              inputMode="numeric"
              mask="date"
              placeholder="dd/mm/aaaa"
            />
            <ReasonFields reasons={BIRTH_DATE_REASONS} hint={NOTE_HINT} />
          </Card>
          <div class="actions form-footer">
            <SubmitButton warning={warning} />
          </div>
        </Form>
        <div class="stack">
          {guardianPhoneSuffix && (
            <Card title="Responsável" description={`Celular com final ${guardianPhoneSuffix}.`}>
              <LinkButton href={`${getAccountPath(account)}/remove-guardian`}>
                Remover o responsável
              </LinkButton>
            </Card>
          )}
          <RecordHistory items={history} />
        </div>
      </div>
    </Page>
  );
}

export function RemoveGuardianPage({
  account,
  state,
}: Pick<AccountPageProps, 'account' | 'state'>) {
  return (
    <ConfirmPage
      title="Remover o *responsável?*"
      subject={`Conta ${formatPhone(account.phone)}, responsável com final ${account.guardianPhoneSuffix}`}
      effects={[
        'O responsável deixa de acompanhar a conta, e os limites que ele definiu são apagados.',
        'A conta fica bloqueada até o adolescente indicar outro responsável no app.',
      ]}
      confirmLabel="Remover o responsável"
      backPath={getAccountPath(account)}
      state={state}
      hiddenValues={{ guardianPhoneSuffix: account.guardianPhoneSuffix ?? '' }}
    >
      <ReasonFields reasons={GUARDIAN_REASONS} hint={NOTE_HINT} />
    </ConfirmPage>
  );
}
