import type { ListName } from '../../operations/lists/record-list.js';
import { ChangeList } from '../records/change-list.js';
import { getFieldLabel } from '../records/list-texts.js';
import { describeColumn, describeProblem } from '../records/problem-texts.js';
import { type Column, Table } from '../ui/table.js';
import type { PreviewRow, PreviewTab } from './import-preview.js';
import { getLineField, SKIP_OPTION } from './read-decisions.js';

const DETAIL_TITLES: Record<PreviewTab, string> = {
  error: 'O que corrigir',
  needs_confirmation: 'O que chamou atenção',
  notice: 'Aviso',
  updated: 'O que muda',
  created: 'Dados',
  skipped: 'Resultado',
};

function Problems({
  listName,
  row,
  tab,
}: {
  listName: ListName;
  row: PreviewRow;
  tab: PreviewTab;
}) {
  return (
    <ul class={`problems problems-${tab}`}>
      {row.problems.map((problem) => (
        <li>
          <strong>
            {describeColumn(listName, problem.column ?? '')}
            {problem.value && `: “${problem.value}”`}
          </strong>
          {describeProblem(listName, problem)}
        </li>
      ))}
    </ul>
  );
}

function LineChoice({ line }: PreviewRow) {
  return (
    <div class="chips chips-inline" role="radiogroup" aria-label={`Linha ${line}`}>
      {Object.entries({ confirm: 'Está certo', [SKIP_OPTION]: 'Ignorar' }).map(([value, label]) => (
        <label class="chip">
          <input type="radio" name={getLineField(line)} value={value} />
          {label}
        </label>
      ))}
    </div>
  );
}

export function PreviewRows({
  listName,
  tab,
  rows,
}: {
  listName: ListName;
  tab: PreviewTab;
  rows: PreviewRow[];
}) {
  function renderDetail(row: PreviewRow) {
    if (tab === 'updated')
      return (
        <ChangeList changes={row.changes} getLabel={(column) => getFieldLabel(listName, column)} />
      );
    if (tab === 'created') return row.summary;
    if (tab === 'skipped') return 'Fica de fora, como você escolheu.';
    return <Problems listName={listName} row={row} tab={tab} />;
  }
  const columns: Column<PreviewRow>[] = [
    { title: 'Linha', kind: 'narrow', render: ({ line }) => line },
    {
      title: 'Cadastro',
      render: ({ label }) => <span class="record-label">{label || 'Sem nome'}</span>,
    },
    { title: DETAIL_TITLES[tab], render: renderDetail },
  ];
  if (tab === 'needs_confirmation')
    columns.push({ title: 'Sua resposta', kind: 'actions', render: LineChoice });
  return <Table columns={columns} items={rows} />;
}
