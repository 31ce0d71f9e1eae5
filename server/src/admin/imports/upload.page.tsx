import { listRequiredColumns } from '../../csv/find-header.js';
import type { ImportProblem } from '../../csv/import-problems.js';
import { RECORD_LISTS } from '../../operations/lists/lists.js';
import { listColumns, type ListName } from '../../operations/lists/record-list.js';
import { getListPath, getUploadPath } from '../http/paths.js';
import type { FormState } from '../http/posted-form.js';
import { MAX_UPLOAD_MB } from '../http/upload.guard.js';
import { getFieldLabel, LIST_TEXTS } from '../records/list-texts.js';
import { describeColumn, describeProblem } from '../records/problem-texts.js';
import { Button, LinkButton } from '../ui/buttons.js';
import { Card } from '../ui/card.js';
import { CheckboxField, FileField } from '../ui/fields.js';
import { Form } from '../ui/form.js';
import { formatList, formatNumber } from '../ui/format.js';
import { Page } from '../ui/layout.js';
import { ImportSteps } from './import-steps.js';
import { MAX_UPLOAD_ROW_COUNT } from './import-tasks.js';

/** For each required column. */
const EXAMPLES: Record<ListName, Record<string, string>> = {
  products: {
    sku: 'AUR-001',
    name: 'Gel de Limpeza Suave',
    brand: 'Aurela',
    category: 'Limpeza',
    skin_types: 'Oleosa, mista',
    ingredients: 'Aqua, Glycerin…',
  },
  offers: {
    sku: 'AUR-001',
    store: 'Farmácia Modelo',
    price: '42,90',
    url: 'https://loja.com.br/…',
  },
  stores: { store: 'Farmácia Modelo', host: 'loja.com.br' },
  professionals: {
    phone: '(81) 99123-4567',
    name: 'Dra. Ana Lima',
    specialty: 'Dermatologia',
    registration: 'CRM-PE 12345',
    city: 'Recife, PE',
    address_area: 'Graças',
    lat: '-8,0452',
    lng: '-34,9011',
  },
};

export function describeFileErrors(listName: ListName, errors: ImportProblem[]): string {
  const missingLabels = errors
    .filter(({ code }) => code === 'missing_column')
    .map(({ column }) => getFieldLabel(listName, column ?? ''));
  if (missingLabels.length > 0) {
    const start = missingLabels.length === 1 ? 'Falta a coluna' : 'Faltam as colunas';
    return `${start} ${formatList(missingLabels)} na linha de títulos (linha ${errors[0]?.line}).`;
  }
  const describeError = (error: ImportProblem) => {
    const position =
      error.column && `Linha ${error.line}, ${describeColumn(listName, error.column)}: `;
    return `${position ?? ''}${describeProblem(listName, error)}`;
  };
  return errors.map(describeError).join(' ');
}

function ColumnGuide({ listName }: { listName: ListName }) {
  const list = RECORD_LISTS[listName];
  const requiredColumns = listRequiredColumns(list.importer);
  const optionalLabels = listColumns(list)
    .filter((column) => !requiredColumns.includes(column))
    .map((column) => getFieldLabel(listName, column));
  return (
    <Card title="Colunas necessárias" description="Em qualquer ordem.">
      <dl class="pairs">
        {requiredColumns.map((column) => (
          <div class="spread">
            <dt>{getFieldLabel(listName, column)}</dt>
            <dd>{EXAMPLES[listName][column]}</dd>
          </div>
        ))}
      </dl>
      {optionalLabels.length > 0 && (
        <p class="field-hint">
          Opcionais: {formatList(optionalLabels)}.
          {listName !== 'offers' &&
            ' Sem a coluna, o dado atual fica como está. Uma célula em branco o apaga.'}
        </p>
      )}
      <LinkButton href={`${getListPath(listName)}/download`} icon="download-simple">
        Baixar o modelo
      </LinkButton>
      <p class="field-hint">O modelo já vem com o que está cadastrado.</p>
    </Card>
  );
}

export function UploadPage({ listName, state }: { listName: ListName; state: FormState }) {
  const { title, plural } = LIST_TEXTS[listName];
  const listPath = getListPath(listName);
  return (
    <Page
      title={`Enviar planilha de *${plural}*`}
      section={listPath}
      back={{ href: listPath, label: title }}
      description="Nada muda no app até você conferir e aplicar. O que não está na planilha continua como está."
    >
      <ImportSteps current={0} />
      <div class="columns">
        <Form action={getUploadPath(listName)} state={state} hasFile>
          <Card>
            <FileField
              label="Escolha a planilha"
              icon="file-xls"
              accept=".xlsx,.xls,.csv,.tsv,.txt"
              hint={`Excel ou CSV, de até ${MAX_UPLOAD_MB} MB e ${formatNumber(MAX_UPLOAD_ROW_COUNT)} linhas.`}
            />
            {listName === 'offers' && (
              <CheckboxField
                name="isCheckedNow"
                label="Conferi todos os preços hoje"
                hint="Assim todas as linhas recebem a data de hoje, mesmo que a planilha traga outra."
              />
            )}
          </Card>
          <div class="actions">
            <Button variant="primary" busyLabel="Lendo a planilha…">
              Ver o que vai mudar
            </Button>
          </div>
        </Form>
        <ColumnGuide listName={listName} />
      </div>
    </Page>
  );
}
