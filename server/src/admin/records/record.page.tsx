import type { ComponentChildren } from 'preact';
import type { ImportProblem } from '../../csv/import-problems.js';
import type { FieldChange } from '../../operations/audit/audit.js';
import type { ListName, RecordCells } from '../../operations/lists/record-list.js';
import { getDoubtKey } from '../../operations/lists/save-record.js';
import { getListPath, getRecordPath } from '../http/paths.js';
import type { FormState } from '../http/posted-form.js';
import { Button, LinkButton } from '../ui/buttons.js';
import { Form } from '../ui/form.js';
import { Page } from '../ui/layout.js';
import { Notice } from '../ui/status.js';
import { ChangeList } from './change-list.js';
import { SNAPSHOT_FIELD, STATUS_COLUMN } from './edit-conflict.js';
import { getFieldLabel, LIST_TEXTS } from './list-texts.js';
import { describeProblem } from './problem-texts.js';
import { RECORD_FIELDS } from './record-fields.js';

export const CONFIRMED_DOUBTS_FIELD = 'confirmedDoubts';

export interface RecordFormState extends FormState {
  doubts?: ImportProblem[];
  conflictingChanges?: FieldChange[];
}

export interface StoredRecord {
  id: string;
  title: string;
  snapshot: RecordCells;
  /** The cards beside the form. */
  aside: ComponentChildren;
}

interface RecordPageProps {
  listName: ListName;
  state: RecordFormState;
  storeNames: string[];
  stored?: StoredRecord;
}

function FormNotices({ listName, state: { doubts, conflictingChanges } }: RecordPageProps) {
  const getLabel = (column: string) =>
    column === STATUS_COLUMN ? 'Situação' : getFieldLabel(listName, column);
  if (conflictingChanges) {
    return (
      <Notice
        tone="warning"
        role="alert"
        title="Alguém alterou este cadastro enquanto você editava"
      >
        <ChangeList changes={conflictingChanges} getLabel={getLabel} />
        <p>
          Nada seu foi salvo ainda. O formulário junta essas alterações com as suas; onde os dois
          mexeram, ficou o que você digitou. Confira e salve de novo.
        </p>
      </Notice>
    );
  }
  if (!doubts?.length) return null;
  return (
    <Notice tone="warning" role="alert" title="Confira antes de salvar">
      {doubts.map((doubt) => (
        <p>
          <b>{getLabel(doubt.column ?? '')}:</b> {describeProblem(listName, doubt)}
        </p>
      ))}
    </Notice>
  );
}

export function RecordPage(props: RecordPageProps) {
  const { listName, state, storeNames, stored } = props;
  const { title, newTitle } = LIST_TEXTS[listName];
  const listPath = getListPath(listName);
  const Fields = RECORD_FIELDS[listName];
  const doubtKeys = state.doubts?.map(getDoubtKey) ?? [];
  const hiddenValues = {
    [SNAPSHOT_FIELD]: stored && JSON.stringify(stored.snapshot),
    [CONFIRMED_DOUBTS_FIELD]: doubtKeys.join(' '),
  };
  return (
    <Page title={stored?.title ?? newTitle} isTitleLiteral back={{ href: listPath, label: title }}>
      <div class="columns">
        <Form
          action={stored ? getRecordPath(listName, stored.id) : `${listPath}/new`}
          state={state}
          hiddenValues={hiddenValues}
        >
          <FormNotices {...props} />
          <Fields isNew={!stored} storeNames={storeNames} />
          <div class="actions form-footer">
            <Button variant="primary">
              {doubtKeys.length > 0 ? 'Está certo, salvar' : 'Salvar'}
            </Button>
            <LinkButton href={listPath} variant="quiet">
              Cancelar
            </LinkButton>
          </div>
        </Form>
        {stored && <div class="stack">{stored.aside}</div>}
      </div>
    </Page>
  );
}
