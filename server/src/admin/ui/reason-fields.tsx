import type { AuditReason } from '../../operations/audit/audit.js';
import { ChoiceField, TextAreaField } from './fields.js';

export const REASON_LABELS: Record<AuditReason, string> = {
  user_typo: 'Erro da pessoa',
  clinic_typo: 'Erro da clínica',
  guardian_report: 'Um responsável avisou',
  phone_lost: 'Perdeu o celular',
  unreachable: 'Não responde',
  wrong_person: 'Não é o responsável',
  abusive: 'Ofensa ou discriminação',
  personal_data: 'Dados pessoais no texto',
  advertising: 'Propaganda',
  off_topic: 'Não fala da consulta',
  other: 'Outro motivo',
};

export function ReasonFields({ reasons, hint }: { reasons: readonly AuditReason[]; hint: string }) {
  const options = Object.fromEntries(reasons.map((reason) => [reason, REASON_LABELS[reason]]));
  return (
    <>
      <ChoiceField type="radio" name="reason" label="Motivo" options={options} />
      <TextAreaField name="note" label="Observação" rows={2} hint={hint} isOptional />
    </>
  );
}
