import type { ImportTotals } from '../../operations/audit/audit.js';
import type { AuditEntry, listEntrySubjects } from '../../operations/audit/audit.queries.js';
import type { AuditSubjectRow } from '../../operations/audit/audit.tables.js';
import type { ListName } from '../../operations/lists/record-list.js';
import { ADMIN_PATH, getListPath } from '../http/paths.js';
import { LIST_TEXTS } from '../records/list-texts.js';
import { LinkButton } from '../ui/buttons.js';
import { Card, Facts } from '../ui/card.js';
import { formatDateTime, formatNumber } from '../ui/format.js';
import { Page } from '../ui/layout.js';
import { Badge } from '../ui/status.js';
import { type Column, Pagination, Table, TitleCell } from '../ui/table.js';
import { EntryDetails, findSubjectPath, getActorName } from './describe-entry.js';

interface ImportResultProps extends ReturnType<typeof listEntrySubjects> {
  entry: AuditEntry;
  listName: ListName;
  totals: ImportTotals;
  pageNumber: number;
}

export function ImportResultPage({
  entry,
  listName,
  totals,
  items,
  totalCount,
  pageNumber,
}: ImportResultProps) {
  const { plural } = LIST_TEXTS[listName];
  const columns: Column<AuditSubjectRow>[] = [
    {
      title: 'Cadastro',
      render: (subject) => (
        <TitleCell title={subject.label} href={findSubjectPath(entry, subject)} />
      ),
    },
    {
      title: 'O que mudou',
      render: (subject) =>
        subject.changes.length > 0 ? (
          <EntryDetails entry={entry} subject={subject} />
        ) : (
          <Badge tone="success">Novo</Badge>
        ),
    },
  ];
  const redatedCount = listName === 'offers' ? totals.created + totals.updated - totalCount : 0;
  return (
    <Page
      title={`Planilha de *${plural}*`}
      back={{ href: '/admin/history', label: 'Histórico' }}
      description={[totals.fileName, getActorName(entry), formatDateTime(entry.createdAt)]
        .filter(Boolean)
        .join(' · ')}
      actions={
        <>
          <LinkButton href={getListPath(listName)}>Ver {plural}</LinkButton>
          <LinkButton href={ADMIN_PATH} variant="primary">
            Ver o próximo passo
          </LinkButton>
        </>
      }
    >
      <Card>
        <Facts
          items={[
            ['Cadastros novos', formatNumber(totals.created)],
            ['Alterações', formatNumber(totals.updated)],
            ['Sem mudança', formatNumber(totals.unchanged)],
            ['Ignoradas', formatNumber(totals.skipped)],
          ]}
        />
        {redatedCount > 0 && (
          <p class="muted">
            Em {formatNumber(redatedCount)} das alterações, só a data de verificação mudou.
          </p>
        )}
      </Card>
      {items.length > 0 && (
        <Card>
          <Table columns={columns} items={items} />
          <Pagination pageNumber={pageNumber} totalCount={totalCount} />
        </Card>
      )}
    </Page>
  );
}
