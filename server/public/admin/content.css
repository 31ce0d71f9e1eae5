table {
  width: 100%;
  border-collapse: collapse;
}

th {
  padding: 8px 12px;
  color: var(--text-secondary);
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 1.2px;
  text-align: left;
  text-transform: uppercase;
  white-space: nowrap;
}

td {
  padding: 10px 12px;
  border-top: 1px solid var(--border);
  overflow-wrap: anywhere;
}

td:not([class]) {
  min-width: 140px;
}
:is(th, td):first-child {
  padding-left: 0;
}
:is(th, td):last-child {
  padding-right: 0;
}
.cell-narrow,
.cell-number,
.cell-actions {
  width: 1%;
  white-space: nowrap;
}
.cell-number,
.cell-actions {
  font-variant-numeric: tabular-nums;
  text-align: right;
}
.cell-actions .actions {
  flex-wrap: nowrap;
  justify-content: flex-end;
  gap: 8px;
}

.title-cell {
  display: grid;
  gap: 2px;
  min-width: 0;
  font-variant-numeric: normal;
}
.title-cell > a {
  justify-self: start;
  color: var(--text);
  font-weight: 600;
  text-decoration-color: var(--border-strong);
}
.title-cell > a:hover {
  color: var(--accent);
  text-decoration-color: currentColor;
}
.title-cell > .muted {
  font-size: 13px;
}
.record-label {
  font-weight: 500;
  font-variant-numeric: normal;
}
.amount {
  white-space: nowrap;
}

.pagination {
  display: flex;
  align-items: center;
  gap: 8px;
}
.pagination .muted {
  flex: 1;
}

.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.badge {
  display: inline-block;
  flex: none;
  padding: 3px 10px;
  border-radius: var(--pill-radius);
  font-size: 12.5px;
  font-weight: 600;
  white-space: nowrap;
}

.icon-tile,
.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 14px;
}

.icon-tile .icon {
  width: 22px;
  height: 22px;
}
.thumbnail,
.product-photo {
  border: 1px solid var(--border);
  object-fit: contain;
}
.product-photo {
  width: 100%;
  height: 200px;
  padding: 12px;
  border-radius: var(--tile-radius);
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border: 1px solid color-mix(in srgb, currentColor 14%, transparent);
  border-radius: var(--tile-radius);
}

.notice-body {
  min-width: 0;
  color: var(--text);
}
.notice-body > strong {
  display: block;
  margin-bottom: 2px;
}
.notice-body > * + :is(p, form, ul) {
  margin-top: 6px;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 500px;
  margin: 0 auto;
  padding: 48px 0;
  text-align: center;
}

.empty-state-page {
  padding-top: 18vh;
}
.empty-state h2 {
  font-size: 30px;
  line-height: 34px;
}
.empty-state p {
  text-wrap: balance;
  color: var(--text-secondary);
  font-size: 15px;
  line-height: 22px;
}
.empty-state > .actions {
  margin-top: 12px;
}

.empty-state-art {
  display: grid;
  place-items: center;
  width: 104px;
  height: 104px;
  margin-bottom: 20px;
  border-radius: 50%;
  background: linear-gradient(145deg, var(--card), var(--accent-soft));
  box-shadow: 0 0 0 12px var(--tint);
  color: var(--accent-deep);
}

.empty-state-art .icon {
  width: 44px;
  height: 44px;
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 24px;
}
.facts > div {
  flex: 1;
  white-space: nowrap;
}
.facts > div + div {
  padding-left: 24px;
  border-left: 1px solid var(--border);
}
.facts dt {
  color: var(--text-secondary);
}
.facts dd {
  font: 400 30px/38px var(--serif);
}

.pairs > div {
  padding: 8px 0;
  border-top: 1px solid var(--border);
}
.pairs dt {
  font-weight: 600;
}
.pairs dd {
  color: var(--text-secondary);
  font-size: 13px;
}

.subject {
  font-size: 16px;
  line-height: 22px;
}
.bullets {
  display: grid;
  gap: 6px;
  padding-left: 18px;
  list-style: disc;
}
.bullets ::marker {
  color: var(--outline);
}
blockquote {
  padding: 14px 16px;
  border-radius: var(--tile-radius);
  background: var(--recessed);
}
.stars {
  display: flex;
  color: var(--star);
}
.stars .icon {
  width: 16px;
  height: 20px;
}
.secret {
  display: block;
  font:
    600 22px/36px ui-monospace,
    monospace;
  user-select: all;
}

.changes,
.problems {
  display: grid;
  gap: 4px;
  font-size: 13px;
  font-variant-numeric: normal;
  overflow-wrap: anywhere;
}
.change-label {
  margin-right: 6px;
  font-weight: 600;
}
.changes .icon {
  width: 14px;
  height: 14px;
  margin: 0 4px -2px;
  color: var(--outline);
}
.changes :is(del, i) {
  color: var(--text-secondary);
}
.changes ins {
  padding: 1px 5px;
  border-radius: 6px;
  background: var(--success-tint);
  color: var(--success);
  text-decoration: none;
}
.problems {
  gap: 8px;
  font-size: 14px;
}
.problems strong {
  display: block;
  color: var(--warning);
}
.problems-error strong {
  color: var(--danger);
}

.timeline > li {
  position: relative;
  display: grid;
  gap: 4px;
  padding: 0 0 16px 18px;
  border-left: 1px solid var(--border-strong);
}
.timeline > li:last-child {
  padding-bottom: 0;
  border-color: transparent;
}

.timeline > li::before {
  content: '';
  position: absolute;
  top: 5px;
  left: -5px;
  width: 9px;
  height: 9px;
  border-radius: 50%;
  background: var(--accent);
  box-shadow: 0 0 0 5px var(--card);
}

.steps {
  display: flex;
  gap: 12px;
  counter-reset: step;
  color: var(--text-secondary);
  font-weight: 500;
}
.steps li {
  display: flex;
  align-items: center;
  gap: 8px;
  counter-increment: step;
}
.steps li:not(:last-child)::after {
  content: '';
  width: 32px;
  margin-left: 4px;
  border-top: 1px solid var(--border-strong);
}
.steps [aria-current] {
  color: var(--text);
  font-weight: 600;
}

.steps li::before,
.step-number {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 50%;
  font-weight: 600;
}

.steps li::before {
  content: counter(step);
  width: 24px;
  height: 24px;
  font-size: 12.5px;
}
.step-number {
  width: 36px;
  height: 36px;
}
.steps li::before,
.step-number:not(.tone-success) {
  border: 1px solid var(--border-strong);
}

.steps [aria-current]::before,
.checklist [aria-current] .step-number {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-dark);
}

.checklist li {
  display: flex;
  align-items: center;
  gap: 16px;
  min-height: 80px;
  border-top: 1px solid var(--border);
}
.checklist .title-cell {
  flex: 1;
  font-size: 16px;
}
.checklist .title-cell .muted {
  font-size: 14px;
}

.verdict {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
}
.verdict > div {
  flex: 1;
  min-width: 260px;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 16px;
}
.tile {
  gap: 2px;
  padding: 18px 20px;
  color: inherit;
  text-decoration: none;
  transition: border-color 120ms;
}
.tile:hover {
  border-color: var(--accent);
}
.tile .spread > .icon {
  color: var(--outline);
}
.tile .muted {
  font-size: 12.5px;
  line-height: 17px;
}
.tile-number {
  margin-top: 8px;
  font: 400 44px/48px var(--serif);
}

.coverage-grids {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(260px, 1fr));
  gap: 16px 32px;
}
.coverage caption {
  margin-bottom: 4px;
  text-align: left;
}
.coverage :is(th, td):not(:first-child) {
  min-width: 0;
  padding: 2px;
  border: 0;
  text-align: center;
}
.coverage th {
  padding-block: 4px;
}
.coverage tbody th {
  color: var(--text);
  font-size: 13px;
  font-weight: 400;
  letter-spacing: 0;
  text-transform: none;
}
.coverage-mark {
  display: grid;
  place-items: center;
  min-width: 26px;
  height: 28px;
  border-radius: 8px;
}
.coverage-mark .icon {
  width: 14px;
  height: 14px;
}
.coverage-mark.tone-danger {
  box-shadow: inset 0 0 0 1px color-mix(in srgb, currentColor 30%, transparent);
}

.hero-card {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  align-items: center;
  gap: 32px;
  padding: 32px;
  border-radius: var(--card-radius);
  background: var(--hero-gradient) var(--dark);
  color: var(--on-dark-secondary);
}

.hero-card .eyebrow {
  color: var(--on-dark-accent);
}
.issued-code {
  margin: 8px 0;
  color: var(--on-dark);
  font-size: 56px;
  font-weight: 600;
  line-height: 64px;
  letter-spacing: 4px;
  user-select: all;
}
.hero-steps {
  display: grid;
  gap: 10px;
  padding-left: 20px;
  color: var(--on-dark);
  font-size: 15px;
  line-height: 22px;
  list-style: decimal;
}
.hero-steps ::marker {
  color: var(--on-dark-accent);
  font-weight: 600;
}
