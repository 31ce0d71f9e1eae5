import type { HistoryItem } from '../../operations/audit/audit.queries.js';
import { Card } from '../ui/card.js';
import { formatDateTime } from '../ui/format.js';
import { TitleCell } from '../ui/table.js';
import { ACTION_LABELS, EntryDetails, getActorName } from './describe-entry.js';

export const RECORD_HISTORY_LENGTH = 8;

function describeAction({ entry, subject }: HistoryItem): string {
  if (entry.action !== 'imported') return ACTION_LABELS[entry.action];
  return subject.changes.length > 0 ? 'Alterou por planilha' : 'Cadastrou por planilha';
}

export function RecordHistory({ items }: { items: HistoryItem[] }) {
  if (items.length === 0) return null;
  return (
    <Card title="Últimas alterações">
      <ol class="timeline">
        {items.map((item) => (
          <li>
            <TitleCell
              title={describeAction(item)}
              detail={`${getActorName(item.entry)} · ${formatDateTime(item.entry.createdAt)}`}
            />
            <EntryDetails {...item} />
          </li>
        ))}
      </ol>
    </Card>
  );
}
