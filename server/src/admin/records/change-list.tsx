import type { FieldChange } from '../../operations/audit/audit.js';
import { Icon } from '../ui/icon.js';
import { abbreviateChange } from './abbreviate-change.js';

export function ChangeList({
  changes,
  getLabel,
}: {
  changes: FieldChange[];
  getLabel(column: string): string;
}) {
  return (
    <ul class="changes">
      {changes.map(abbreviateChange).map(({ column, before, after }) => (
        <li>
          <span class="change-label">{getLabel(column)}</span>
          <span class="visually-hidden"> de </span>
          {before ? <del>{before}</del> : <i>em branco</i>}
          <Icon name="arrow-right" />
          <span class="visually-hidden"> para </span>
          {after ? <ins>{after}</ins> : <i>em branco</i>}
        </li>
      ))}
    </ul>
  );
}
