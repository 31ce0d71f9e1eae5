import type { ClinicCodeRow } from '../../clinic-codes/clinic-codes.tables.js';
import { CODE_LIFETIME_DAYS } from '../../clinic-codes/issue-clinic-code.js';
import { type CodeStatus, getCodeStatus } from '../../operations/clinic-codes/code-status.js';
import { formatDate, formatInstant, formatPhone } from '../../operations/format-values.js';
import { LinkButton } from '../ui/buttons.js';
import { Card } from '../ui/card.js';
import { EmptyState, NoMatches } from '../ui/empty-state.js';
import { formatDateTime } from '../ui/format.js';
import { Page } from '../ui/layout.js';
import { Badge, type Tone } from '../ui/status.js';
import { type Column, Pagination, SearchForm, Table, TitleCell } from '../ui/table.js';
import { getCodePath, NEW_CODE_PATH } from './code-paths.js';

const STATUS_BADGES: Record<CodeStatus, [Tone, string]> = {
  open: ['accent', 'Aguardando o paciente'],
  used: ['success', 'Usado'],
  revoked: ['neutral', 'Cancelado'],
  expired: ['neutral', 'Vencido'],
};

export function CodeBadge({ row }: { row: ClinicCodeRow }) {
  const status = getCodeStatus(row);
  if (status === 'open' && !row.smsSentAt) return <Badge tone="warning">SMS não enviado</Badge>;
  const [tone, label] = STATUS_BADGES[status];
  return <Badge tone={tone}>{label}</Badge>;
}

export function CodeActions({ row }: { row: ClinicCodeRow }) {
  if (getCodeStatus(row) !== 'open') return null;
  const phone = formatPhone(row.phone);
  return (
    <div class="actions">
      <LinkButton
        href={`${getCodePath(row)}/reissue`}
        accessibleName={`Reenviar para ${phone}`}
        isSmall
      >
        Reenviar
      </LinkButton>
      <LinkButton
        href={`${getCodePath(row)}/revoke`}
        accessibleName={`Cancelar o código de ${phone}`}
        isSmall
      >
        Cancelar
      </LinkButton>
    </div>
  );
}

const COLUMNS: Column<ClinicCodeRow>[] = [
  {
    title: 'Paciente',
    render: ({ phone, birthDate }) => (
      <TitleCell title={formatPhone(phone)} detail={`Nascimento em ${formatDate(birthDate)}`} />
    ),
  },
  { title: 'Emitido em', kind: 'narrow', render: ({ createdAt }) => formatDateTime(createdAt) },
  {
    title: 'Vale até',
    kind: 'narrow',
    render: (row) => getCodeStatus(row) === 'open' && formatInstant(row.expiresAt).date,
  },
  { title: 'Situação', kind: 'narrow', render: (row) => <CodeBadge row={row} /> },
  { title: 'Ações', kind: 'actions', render: (row) => <CodeActions row={row} /> },
];

interface CodesPageProps {
  items: ClinicCodeRow[];
  totalCount: number;
  query: string;
  pageNumber: number;
}

export function CodesPage({ items, totalCount, query, pageNumber }: CodesPageProps) {
  const newCodeButton = (
    <LinkButton href={NEW_CODE_PATH} icon="plus" variant="primary">
      Novo código
    </LinkButton>
  );
  const hasCodes = totalCount > 0 || query !== '';
  return (
    <Page
      title="Códigos *emitidos*"
      description={`Cada código vale por ${CODE_LIFETIME_DAYS} dias, e depois sai desta lista.`}
      actions={
        hasCodes && (
          <>
            <SearchForm label="Celular ou parte dele" query={query} />
            {newCodeButton}
          </>
        )
      }
    >
      <Card>
        {items.length > 0 && <Table columns={COLUMNS} items={items} />}
        {items.length === 0 && query && <NoMatches query={query} />}
        {!hasCodes && (
          <EmptyState
            icon="ticket"
            title="Nenhum código *ainda*"
            message="Envie a análise de um paciente e acompanhe aqui se ele já a abriu no app."
          >
            {newCodeButton}
          </EmptyState>
        )}
        <Pagination pageNumber={pageNumber} totalCount={totalCount} />
      </Card>
    </Page>
  );
}
