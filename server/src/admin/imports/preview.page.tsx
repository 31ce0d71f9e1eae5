import type { ComponentChildren } from 'preact';
import { getListPath, getUploadPath } from '../http/paths.js';
import { LIST_TEXTS } from '../records/list-texts.js';
import { Button, LinkButton } from '../ui/buttons.js';
import { Card } from '../ui/card.js';
import { EmptyState } from '../ui/empty-state.js';
import { SelectField } from '../ui/fields.js';
import { Form } from '../ui/form.js';
import { formatCount, formatList } from '../ui/format.js';
import { Page } from '../ui/layout.js';
import { IconTile, Notice } from '../ui/status.js';
import { Pagination, Tabs } from '../ui/table.js';
import {
  type ImportPreview,
  PREVIEW_TABS,
  type PreviewRow,
  type PreviewTab,
} from './import-preview.js';
import { ImportSteps } from './import-steps.js';
import { MappingCard } from './mapping-card.js';
import { PreviewRows } from './preview-rows.js';
import type { StagedImport } from './staged-imports.service.js';

const TAB_LABELS: Record<PreviewTab, string> = {
  error: 'Com erro',
  needs_confirmation: 'Para confirmar',
  notice: 'Com aviso',
  updated: 'Alterações',
  created: 'Cadastros novos',
  skipped: 'Ignoradas',
};

export const getPreviewPath = (id: string) => `/admin/imports/${id}`;

interface StagedProps {
  staged: StagedImport;
}

function DecisionForm({
  staged: { upload, preview },
  isInline,
  children,
}: StagedProps & { isInline?: boolean; children: ComponentChildren }) {
  const state = { values: { sheetName: preview.sheetName ?? '' }, errors: {} };
  return (
    <Form
      action={`${getPreviewPath(upload.id)}/decisions`}
      state={state}
      hiddenValues={{ planHash: preview.planHash }}
      isInline={isInline}
    >
      {children}
    </Form>
  );
}

/** The rows that need no attention. It omits each count of 0, and so may be empty. */
function describeValidRows({ lines, unchangedCount }: ImportPreview): string {
  const counts: Parameters<typeof formatCount>[] = [
    [lines.created.length, 'cadastro novo', 'cadastros novos'],
    [lines.updated.length, 'alteração', 'alterações'],
    [lines.skipped.length, 'linha ignorada', 'linhas ignoradas'],
    [unchangedCount, 'linha sem mudança', 'linhas sem mudança'],
  ];
  return formatList(counts.filter(([count]) => count > 0).map((count) => formatCount(...count)));
}

function describeVerdict({ staged: { preview } }: StagedProps) {
  const { error, needs_confirmation: doubts, created, updated } = preview.lines;
  const message = describeValidRows(preview);
  const pendingMessage = message ? `Fora isso: ${message}.` : 'Veja os detalhes abaixo.';
  if (error.length > 0) {
    const title = formatCount(
      error.length,
      'linha precisa de correção',
      'linhas precisam de correção',
    );
    return {
      tone: 'danger',
      icon: 'warning-circle',
      title,
      message: pendingMessage,
      canApply: false,
    } as const;
  }
  if (doubts.length > 0) {
    const title = formatCount(
      doubts.length,
      'linha espera a sua confirmação',
      'linhas esperam a sua confirmação',
    );
    return {
      tone: 'warning',
      icon: 'question',
      title,
      message: pendingMessage,
      canApply: false,
    } as const;
  }
  const canApply = created.length + updated.length > 0;
  const title = canApply ? 'Tudo pronto para aplicar' : 'Esta planilha não muda nada';
  return {
    tone: 'success',
    icon: 'check-circle',
    title,
    message: `${message}.`,
    canApply,
  } as const;
}

function Verdict({ staged }: StagedProps) {
  const { upload, preview } = staged;
  const { tone, icon, title, message, canApply } = describeVerdict({ staged });
  const { confirmedLines, skippedLines, valueMappings } = upload.decisions;
  return (
    <Card>
      <div class="verdict">
        <IconTile name={icon} tone={tone} />
        <div>
          <h2>{title}</h2>
          <p class="muted">{message}</p>
        </div>
        {confirmedLines.length + skippedLines.length + valueMappings.length > 0 && (
          <DecisionForm staged={staged} isInline>
            <Button variant="quiet" name="decision" value="reset" busyLabel="Conferindo…">
              Desfazer respostas
            </Button>
          </DecisionForm>
        )}
        {canApply ? (
          <Form
            action={`${getPreviewPath(upload.id)}/apply`}
            hiddenValues={{ planHash: preview.planHash }}
            isInline
          >
            <Button variant="primary" busyLabel="Aplicando…">
              Aplicar no app
            </Button>
          </Form>
        ) : (
          <LinkButton href={getUploadPath(upload.listName)}>Enviar outra planilha</LinkButton>
        )}
      </div>
    </Card>
  );
}

function SheetPicker({ staged }: StagedProps) {
  return (
    <Notice tone="warning" title="Mais de uma aba serve, e só uma é lida por vez">
      <DecisionForm staged={staged}>
        <div class="inline-field">
          <SelectField name="sheetName" label="Aba" options={staged.preview.candidateSheetNames} />
          <Button name="decision" value="sheet" busyLabel="Lendo…">
            Ler esta aba
          </Button>
        </div>
      </DecisionForm>
    </Notice>
  );
}

function TabActions({ tab, rowCount }: { tab: PreviewTab; rowCount: number }) {
  if (tab === 'error') {
    return (
      <div class="actions form-footer">
        <Button name="decision" value="skip_errors" busyLabel="Conferindo…">
          {rowCount === 1
            ? 'Seguir sem esta linha'
            : `Seguir sem estas ${formatCount(rowCount, 'linha')}`}
        </Button>
        <span class="muted">Ou corrija a planilha e envie de novo.</span>
      </div>
    );
  }
  if (tab !== 'needs_confirmation') return null;
  return (
    <div class="actions form-footer">
      <Button variant="primary" name="decision" value="lines" busyLabel="Conferindo…">
        Salvar respostas
      </Button>
      {rowCount > 1 && (
        <Button name="decision" value="confirm_others" busyLabel="Conferindo…">
          Confirmar todas as que não ignorei
        </Button>
      )}
    </div>
  );
}

function RowTabs({
  staged,
  tab: requestedTab,
  pageNumber,
}: StagedProps & { tab?: PreviewTab; pageNumber: number }) {
  const { upload, preview } = staged;
  const filledTabs = PREVIEW_TABS.filter((tab) => preview.lines[tab].length > 0);
  const tab = filledTabs.find((candidate) => candidate === requestedTab) ?? filledTabs[0];
  if (!tab) {
    return (
      <Card>
        <EmptyState
          icon="equals"
          title="Já está tudo *igual*"
          message="Todas as linhas são iguais ao que está cadastrado."
        />
      </Card>
    );
  }
  const path = getPreviewPath(upload.id);
  const rowCount = preview.lines[tab].length;
  const rows: PreviewRow[] = JSON.parse(preview.pages[tab][pageNumber - 1] ?? '[]');
  const tabs = filledTabs.map((value) => ({
    value,
    label: TAB_LABELS[value],
    count: preview.lines[value].length,
  }));
  return (
    <>
      <Tabs label="Linhas da planilha" parameter="tab" current={tab} tabs={tabs} path={path} />
      <DecisionForm staged={staged}>
        <Card>
          <PreviewRows listName={upload.listName} tab={tab} rows={rows} />
          <Pagination pageNumber={pageNumber} totalCount={rowCount} path={path} />
        </Card>
        <TabActions tab={tab} rowCount={rowCount} />
      </DecisionForm>
    </>
  );
}

interface PreviewPageProps extends StagedProps {
  tab?: PreviewTab;
  pageNumber: number;
  isOutdated?: boolean;
  sheetError?: string;
}

export function PreviewPage({ staged, tab, pageNumber, isOutdated, sheetError }: PreviewPageProps) {
  const { upload, preview } = staged;
  const { listName, fileName } = upload;
  const { sheetName, ignoredColumns, unknownValues } = preview;
  const listPath = getListPath(listName);
  return (
    <Page
      title="Confira o que vai *mudar*"
      section={listPath}
      back={{ href: listPath, label: LIST_TEXTS[listName].title }}
      description={`${fileName}${sheetName ? `, aba “${sheetName}”` : ''}. Nada foi salvo ainda.`}
    >
      <ImportSteps current={1} />
      {isOutdated && (
        <Notice tone="warning" role="alert" title="Os dados mudaram desde a sua conferência">
          Alguém alterou cadastros que estão nesta planilha, então nada foi aplicado. Esta é a
          comparação atualizada: confira de novo.
        </Notice>
      )}
      {sheetError && (
        <Notice tone="danger" role="alert" title="Não foi possível ler essa aba">
          {sheetError}
        </Notice>
      )}
      {preview.candidateSheetNames.length > 1 && <SheetPicker staged={staged} />}
      <Verdict staged={staged} />
      {ignoredColumns.length > 0 && (
        <Notice tone="neutral">
          {ignoredColumns.length === 1 ? 'Esta coluna não é usada' : 'Estas colunas não são usadas'}
          : {formatList(ignoredColumns)}.
        </Notice>
      )}
      {unknownValues.length > 0 && (
        <DecisionForm staged={staged}>
          <MappingCard listName={listName} unknownValues={unknownValues} />
        </DecisionForm>
      )}
      <RowTabs staged={staged} tab={tab} pageNumber={pageNumber} />
    </Page>
  );
}
