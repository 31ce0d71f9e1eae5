import {
  BOOLEAN_LABELS,
  CATEGORY_LABELS,
  CONCERN_LABELS,
  SKIN_TYPE_LABELS,
  SPECIALTY_LABELS,
  TEXTURE_LABELS,
} from '../../operations/labels.js';
import type { ListName } from '../../operations/lists/record-list.js';
import { abbreviateText } from '../records/abbreviate-change.js';
import { getFieldLabel } from '../records/list-texts.js';
import { Button } from '../ui/buttons.js';
import { Card } from '../ui/card.js';
import { formatCount } from '../ui/format.js';
import { Table, TitleCell } from '../ui/table.js';
import type { ImportPreview } from './import-preview.js';
import { getMappingField, SKIP_OPTION } from './read-decisions.js';

const OPTION_LABELS: Record<string, string> = {
  ...CATEGORY_LABELS,
  ...SKIN_TYPE_LABELS,
  ...CONCERN_LABELS,
  ...TEXTURE_LABELS,
  ...SPECIALTY_LABELS,
  ...BOOLEAN_LABELS,
  all: 'Todos os tipos',
};

/** A row cannot be imported without these. */
const SKIP_LABELS: Record<string, string> = {
  category: 'Não importar essas linhas',
  specialty: 'Não importar essas linhas',
  skin_types: 'Ignorar (e a linha, se não sobrar outro tipo)',
};

export function MappingCard({
  listName,
  unknownValues,
}: { listName: ListName } & Pick<ImportPreview, 'unknownValues'>) {
  type Item = ImportPreview['unknownValues'][number];
  const renderSelect = (item: Item) => (
    <select
      name={getMappingField(unknownValues.indexOf(item))}
      aria-label={`Entender “${abbreviateText(item.value)}” como`}
    >
      <option value="">Escolha</option>
      {item.options.map((option) => (
        <option value={option}>{OPTION_LABELS[option]}</option>
      ))}
      <option value={SKIP_OPTION}>{SKIP_LABELS[item.column] ?? 'Ignorar este valor'}</option>
    </select>
  );
  return (
    <Card
      title="O que estas palavras querem dizer?"
      description="Responda uma vez para cada uma, e vale para a planilha inteira."
    >
      <Table
        items={unknownValues}
        columns={[
          {
            title: 'Na planilha',
            render: ({ column, value, rowCount }) => (
              <TitleCell
                title={`“${abbreviateText(value)}”`}
                detail={`${getFieldLabel(listName, column)} · ${formatCount(rowCount, 'linha')}`}
              />
            ),
          },
          { title: 'Entender como', render: renderSelect },
        ]}
      />
      <div class="actions">
        <Button variant="primary" name="decision" value="mappings" busyLabel="Conferindo…">
          Usar estas respostas
        </Button>
      </div>
    </Card>
  );
}
