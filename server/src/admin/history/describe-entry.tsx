import type { AuditAction, AuditTopic } from '../../operations/audit/audit.js';
import type { AuditEntry } from '../../operations/audit/audit.queries.js';
import type { AuditSubjectRow } from '../../operations/audit/audit.tables.js';
import { LIST_NAMES } from '../../operations/lists/record-list.js';
import { getRecordPath } from '../http/paths.js';
import { ChangeList } from '../records/change-list.js';
import { getFieldLabel } from '../records/list-texts.js';
import { REASON_LABELS } from '../ui/reason-fields.js';

export const TOPIC_LABELS: Record<AuditTopic, string> = {
  products: 'Produtos',
  offers: 'Ofertas',
  stores: 'Lojas',
  professionals: 'Profissionais',
  reviews: 'Avaliações',
  accounts: 'Contas',
  clinic_codes: 'Códigos',
  staff: 'Equipe',
};

export const ACTION_LABELS: Record<AuditAction, string> = {
  imported: 'Aplicou uma planilha',
  created: 'Cadastrou',
  updated: 'Alterou',
  retired: 'Retirou do app',
  restored: 'Devolveu ao app',
  image_uploaded: 'Enviou uma foto',
  image_removed: 'Removeu a foto',
  review_removed: 'Removeu uma avaliação',
  birth_date_corrected: 'Corrigiu a data de nascimento',
  underage_account_deleted: 'Excluiu a conta de um menor de 13 anos',
  guardian_removed: 'Removeu o responsável',
  code_issued: 'Emitiu um código',
  code_reissued: 'Reenviou um código',
  code_revoked: 'Cancelou um código',
  staff_created: 'Criou um acesso',
  staff_disabled: 'Desativou um acesso',
  staff_enabled: 'Reativou um acesso',
  password_changed: 'Trocou a própria senha',
  password_reset: 'Gerou uma senha provisória',
};

export const getActorName = ({ staffName }: AuditEntry) => staffName ?? 'Comando no servidor';

export const findListName = ({ topic }: AuditEntry) => LIST_NAMES.find((name) => name === topic);

export function findSubjectPath(
  entry: AuditEntry,
  { recordId }: AuditSubjectRow,
): string | undefined {
  const listName = findListName(entry);
  return listName && getRecordPath(listName, recordId);
}

/** The changed values and the reason. `subject` is absent once its person's account is deleted. */
export function EntryDetails({ entry, subject }: { entry: AuditEntry; subject?: AuditSubjectRow }) {
  const listName = findListName(entry);
  const getLabel = (column: string) => (listName ? getFieldLabel(listName, column) : 'Nascimento');
  return (
    <>
      {subject && subject.changes.length > 0 && (
        <ChangeList changes={subject.changes} getLabel={getLabel} />
      )}
      {entry.reason && (
        <p class="muted">
          Motivo: {REASON_LABELS[entry.reason]}. {subject?.note && `“${subject.note}”`}
        </p>
      )}
    </>
  );
}
