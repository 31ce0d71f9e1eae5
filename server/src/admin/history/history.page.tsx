import { AUDIT_TOPICS, type AuditTopic, type ImportTotals } from '../../operations/audit/audit.js';
import type { listAuditEntries } from '../../operations/audit/audit.queries.js';
import { formatInstant } from '../../operations/format-values.js';
import { Card } from '../ui/card.js';
import { EmptyState } from '../ui/empty-state.js';
import { formatCount } from '../ui/format.js';
import { Page } from '../ui/layout.js';
import { type Column, Pagination, Table, Tabs, TitleCell } from '../ui/table.js';
import {
  ACTION_LABELS,
  EntryDetails,
  findSubjectPath,
  getActorName,
  TOPIC_LABELS,
} from './describe-entry.js';

type EntryPage = ReturnType<typeof listAuditEntries>;
type Item = EntryPage['items'][number];

function describeTotals({ fileName, created, updated }: ImportTotals): string {
  const counts = `${formatCount(created, 'cadastro novo', 'cadastros novos')} e ${formatCount(updated, 'alteração', 'alterações')}`;
  return fileName ? `${fileName}: ${counts}` : counts;
}

function Subject({ entry, subject }: Item) {
  if (entry.importTotals)
    return <a href={`/admin/history/${entry.id}`}>{describeTotals(entry.importTotals)}</a>;
  if (!subject) return <span class="muted">Dados apagados com a conta</span>;
  const path = findSubjectPath(entry, subject);
  return path ? <a href={path}>{subject.label}</a> : <span>{subject.label}</span>;
}

const COLUMNS: Column<Item>[] = [
  {
    title: 'Quando',
    kind: 'narrow',
    render: ({ entry }) => (
      <TitleCell
        title={formatInstant(entry.createdAt).date}
        detail={formatInstant(entry.createdAt).time}
      />
    ),
  },
  { title: 'Quem', render: ({ entry }) => getActorName(entry) },
  {
    title: 'O que fez',
    render: ({ entry }) => (
      <TitleCell title={ACTION_LABELS[entry.action]} detail={TOPIC_LABELS[entry.topic]} />
    ),
  },
  {
    title: 'Onde',
    render: (item) => (
      <div class="title-cell">
        <Subject {...item} />
        <EntryDetails {...item} />
      </div>
    ),
  },
];

export function HistoryPage({
  topic,
  pageNumber,
  items,
  totalCount,
}: EntryPage & { topic?: AuditTopic; pageNumber: number }) {
  const tabs = [
    { value: '', label: 'Tudo' },
    ...AUDIT_TOPICS.map((value) => ({ value, label: TOPIC_LABELS[value] })),
  ];
  return (
    <Page
      eyebrow="Painel"
      title="Quem mudou *o quê*"
      description="Tudo o que foi feito no painel ou por comando no servidor, no horário de Brasília."
    >
      <Tabs label="Assunto" parameter="topic" current={topic ?? ''} tabs={tabs} />
      <Card>
        {items.length > 0 ? (
          <Table columns={COLUMNS} items={items} />
        ) : (
          <EmptyState
            icon="clock-counter-clockwise"
            title="Nada registrado *ainda*"
            message="Cada alteração aparece aqui, com quem a fez e quando."
          />
        )}
        <Pagination pageNumber={pageNumber} totalCount={totalCount} />
      </Card>
    </Page>
  );
}
