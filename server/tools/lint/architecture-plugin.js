import { dependencyDirection } from './dependency-direction.js';
import { tableOwnership } from './table-ownership.js';

/** The rules of docs/architecture.md that oxlint does not have. `.oxlintrc.json` loads them. */
export default {
  meta: { name: 'architecture' },
  rules: { 'dependency-direction': dependencyDirection, 'table-ownership': tableOwnership },
};
