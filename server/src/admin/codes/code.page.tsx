import { ADULT_AGE, getAge } from '../../accounts/users/age.js';
import type { ClinicCodeRow } from '../../clinic-codes/clinic-codes.tables.js';
import { CODE_LIFETIME_DAYS } from '../../clinic-codes/issue-clinic-code.js';
import { getCodeStatus } from '../../operations/clinic-codes/code-status.js';
import { formatDate, formatInstant, formatPhone } from '../../operations/format-values.js';
import type { FormState } from '../http/posted-form.js';
import { LinkButton } from '../ui/buttons.js';
import { Card, Facts } from '../ui/card.js';
import { ConfirmPage } from '../ui/confirm-page.js';
import { TextField } from '../ui/fields.js';
import { Page } from '../ui/layout.js';
import { Notice } from '../ui/status.js';
import { CODES_PATH, NEW_CODE_PATH } from './code-paths.js';
import { CodeActions, CodeBadge } from './codes.page.js';

const describePatient = ({ phone, birthDate }: ClinicCodeRow) =>
  `${formatPhone(phone)}, nascimento em ${formatDate(birthDate)}`;

function IssuedCode({ row, code }: { row: ClinicCodeRow; code: string }) {
  return (
    <section class="hero-card" aria-label="Código do paciente">
      <div>
        <p class="eyebrow">Código do paciente</p>
        <p class="issued-code">{`${code.slice(0, 4)}-${code.slice(4)}`}</p>
        <p>Ele só aparece nesta tela. Se o SMS demorar, anote-o para o paciente.</p>
      </div>
      <ol class="hero-steps">
        <li>O paciente abre o app Viço.</li>
        <li>Toca em “Tenho um código de clínica”. Se já tem conta, usa o código no Perfil.</li>
        <li>
          {getAge(row.birthDate) < ADULT_AGE
            ? 'Cria uma senha, informa um responsável e vê a análise.'
            : 'Cria uma senha e vê a análise.'}
        </li>
      </ol>
    </section>
  );
}

/** `code` is known only to the session that issued it. */
export function CodePage({ row, code }: { row: ClinicCodeRow; code?: string }) {
  const isOpen = getCodeStatus(row) === 'open';
  const isSent = row.smsSentAt !== null;
  return (
    <Page
      title={
        isOpen && isSent ? 'Código *enviado*' : isOpen ? 'Código *criado*' : 'Código *encerrado*'
      }
      back={{ href: CODES_PATH, label: 'Códigos emitidos' }}
      actions={
        <LinkButton href={NEW_CODE_PATH} icon="plus" variant="primary">
          Próximo paciente
        </LinkButton>
      }
    >
      {isOpen && isSent && (
        <Notice tone="success" role="status">
          O SMS foi enviado para {formatPhone(row.phone)}.
        </Notice>
      )}
      {isOpen && !isSent && (
        <Notice tone="warning" role="alert" title="O SMS não foi enviado">
          O serviço de mensagens falhou ou atingiu o limite do dia. O código vale mesmo assim:
          entregue-o ao paciente, ou reenvie mais tarde.
        </Notice>
      )}
      {isOpen && code && <IssuedCode row={row} code={code} />}
      <Card>
        <Facts
          items={[
            ['Celular', formatPhone(row.phone)],
            [`Nascimento (${getAge(row.birthDate)} anos)`, formatDate(row.birthDate)],
            ['Vale até', isOpen ? formatInstant(row.expiresAt).date : 'Não vale mais'],
          ]}
        />
        <div class="spread">
          <CodeBadge row={row} />
          <CodeActions row={row} />
        </div>
      </Card>
    </Page>
  );
}

interface CodeChangeProps {
  row: ClinicCodeRow;
  state: FormState;
}

export function ReissueCodePage({ row, state }: CodeChangeProps) {
  return (
    <ConfirmPage
      title="Reenviar o *código?*"
      subject={describePatient(row)}
      effects={[
        `O paciente recebe um código novo, com a mesma análise, válido por ${CODE_LIFETIME_DAYS} dias.`,
        'O código anterior deixa de funcionar.',
      ]}
      confirmLabel="Reenviar por SMS"
      variant="primary"
      backPath={CODES_PATH}
      state={state}
      hiddenValues={{ expiresAt: row.expiresAt }}
    >
      <TextField
        name="phone"
        label="Celular"
        type="tel"
        mask="phone"
        hint="Corrija aqui se o número foi digitado errado."
      />
    </ConfirmPage>
  );
}

export function RevokeCodePage({ row, state }: CodeChangeProps) {
  return (
    <ConfirmPage
      title="Cancelar este *código?*"
      subject={describePatient(row)}
      effects={[
        'O código deixa de funcionar agora.',
        'A análise é apagada. Para enviá-la depois, será preciso preencher tudo de novo.',
      ]}
      confirmLabel="Cancelar o código"
      backPath={CODES_PATH}
      state={state}
      hiddenValues={{ expiresAt: row.expiresAt }}
    />
  );
}
