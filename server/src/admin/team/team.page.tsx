import { isPast } from 'date-fns/isPast';
import type { StaffMember } from '../../operations/staff/staff.queries.js';
import { TEMPORARY_PASSWORD_LIFETIME_DAYS } from '../../operations/staff/temporary-password.js';
import { Button, LinkButton } from '../ui/buttons.js';
import { Card } from '../ui/card.js';
import { ConfirmPage } from '../ui/confirm-page.js';
import { Form } from '../ui/form.js';
import { Page } from '../ui/layout.js';
import { Badge, Notice } from '../ui/status.js';
import { type Column, Table, TitleCell } from '../ui/table.js';

export const TEAM_PATH = '/admin/team';

const describeMember = ({ name, clinicName }: StaffMember) => `${name} · ${clinicName}`;

function AccessBadge({ disabledAt, temporaryPasswordExpiresAt: expiresAt }: StaffMember) {
  if (disabledAt) return <Badge tone="neutral">Desativado</Badge>;
  if (!expiresAt) return <Badge tone="success">Ativo</Badge>;
  return (
    <Badge tone="warning">
      {isPast(expiresAt) ? 'Senha provisória vencida' : 'Com senha provisória'}
    </Badge>
  );
}

function MemberActions({ id, name, role, disabledAt }: StaffMember) {
  if (role !== 'clinic') return null;
  const path = `${TEAM_PATH}/${id}`;
  if (disabledAt) {
    return (
      <Form action={`${path}/enable`} isInline>
        <Button accessibleName={`Reativar ${name}`} isSmall>
          Reativar
        </Button>
      </Form>
    );
  }
  return (
    <div class="actions">
      <LinkButton
        href={`${path}/reset-password`}
        accessibleName={`Nova senha para ${name}`}
        isSmall
      >
        Nova senha
      </LinkButton>
      <LinkButton href={`${path}/disable`} accessibleName={`Desativar ${name}`} isSmall>
        Desativar
      </LinkButton>
    </div>
  );
}

const COLUMNS: Column<StaffMember>[] = [
  { title: 'Pessoa', render: ({ name, email }) => <TitleCell title={name} detail={email} /> },
  { title: 'Onde trabalha', render: ({ clinicName }) => clinicName ?? 'Operação do Viço' },
  { title: 'Acesso', kind: 'narrow', render: AccessBadge },
  { title: 'Ações', kind: 'actions', render: MemberActions },
];

interface TeamPageProps {
  members: StaffMember[];
  temporaryPassword?: string;
}

export function TeamPage({ members, temporaryPassword }: TeamPageProps) {
  return (
    <Page
      eyebrow="Painel"
      title="Equipe e *clínicas*"
      description="Quem entra no painel. Uma clínica só emite e vê os próprios códigos."
    >
      {temporaryPassword && (
        <Notice tone="success" role="status" title="Senha provisória criada">
          <code class="secret">{temporaryPassword}</code>
          <p>
            Passe-a só para essa pessoa. Ela vale por {TEMPORARY_PASSWORD_LIFETIME_DAYS} dias e é
            trocada na primeira entrada.
          </p>
        </Notice>
      )}
      <Card>
        <Table columns={COLUMNS} items={members} />
      </Card>
      <p class="field-hint">
        Para criar um acesso, ou mudar o de alguém da operação, fale com quem cuida do servidor.
      </p>
    </Page>
  );
}

export function ResetPasswordPage({ member }: { member: StaffMember }) {
  return (
    <ConfirmPage
      title="Criar uma senha *provisória?*"
      subject={describeMember(member)}
      effects={[
        'A senha atual deixa de funcionar, e a pessoa sai do painel.',
        'A senha provisória aparece na próxima tela, para você passar a ela.',
      ]}
      confirmLabel="Criar senha provisória"
      variant="primary"
      backPath={TEAM_PATH}
    />
  );
}

export function DisableStaffPage({ member }: { member: StaffMember }) {
  return (
    <ConfirmPage
      title="Desativar este *acesso?*"
      subject={describeMember(member)}
      effects={[
        'A pessoa sai do painel agora e não consegue mais entrar.',
        'Os códigos que ela emitiu continuam valendo.',
        'Você pode reativar o acesso depois.',
      ]}
      confirmLabel="Desativar acesso"
      backPath={TEAM_PATH}
    />
  );
}
