.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 20px;
  border: 1px solid transparent;
  border-radius: var(--pill-radius);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
  transition:
    background 120ms,
    scale 120ms;
}

.button:active {
  scale: 0.97;
}
.button-small {
  min-height: 36px;
  padding: 0 12px;
  font-size: 13px;
}
.button-primary {
  background: var(--text);
  color: var(--on-dark);
}
.button-primary:hover {
  background: var(--accent-deep);
}
.button-secondary {
  border-color: var(--border-strong);
  background: var(--card);
  color: var(--text);
}
.button-secondary:hover {
  background: var(--recessed);
}
.button-danger {
  background: var(--danger);
  color: var(--on-dark);
}
.button-danger:hover {
  filter: brightness(0.9);
}
.button-quiet {
  background: none;
  color: var(--accent);
}
.button-quiet:hover {
  background: var(--tint);
}

.button[aria-busy] {
  cursor: progress;
}
.button[aria-busy] .icon {
  display: none;
}

.button[aria-busy]::before {
  content: '';
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 700ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 360deg;
  }
}

input,
select,
textarea {
  width: 100%;
  min-height: var(--control-height);
  padding: 10px 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background-color: var(--card);
  color: inherit;
  font: inherit;
  font-size: 15px;
}

select {
  padding-right: 36px;
  background: var(--card) url(caret.svg) right 12px center no-repeat;
  text-overflow: ellipsis;
  appearance: none;
}

textarea {
  resize: vertical;
  line-height: 22px;
}
::placeholder {
  color: var(--outline);
}

:is(input, select, textarea):focus-visible {
  border-color: var(--accent);
  outline-offset: -1px;
}

input[readonly] {
  border-color: transparent;
  background: var(--recessed);
}

:is(input, select, textarea)[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
  padding: 0;
  border: 0;
}

.field > label,
.field > legend {
  padding: 0;
  font-weight: 600;
}
.field > legend {
  margin-bottom: 6px;
}
.optional {
  color: var(--text-secondary);
  font-weight: 400;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 16px;
}

.field-hint,
.field-error {
  color: var(--text-secondary);
  font-size: 12.5px;
  line-height: 17px;
}

.field-error {
  display: flex;
  gap: 4px;
  color: var(--danger);
  font-weight: 500;
}

.field-error .icon {
  width: 16px;
  height: 17px;
}

.inline-field {
  display: flex;
  align-items: flex-end;
  gap: 12px;
}

.inline-field .field {
  width: 280px;
}

.score-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(190px, 1fr));
  align-items: start;
  gap: 8px 16px;
}

.score-grid .field {
  display: grid;
  grid-template-columns: 56px 1fr;
  align-items: center;
  gap: 4px 10px;
}

.score-grid .field > label {
  grid-area: 1 / 2;
  font-weight: 400;
}
.score-grid input {
  padding: 0;
  text-align: center;
}
.score-grid .field-error {
  grid-column: 1 / -1;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chips-inline {
  flex-wrap: nowrap;
  justify-content: flex-end;
}

.chip {
  position: relative;
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 40px;
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: var(--pill-radius);
  font-weight: 500;
  white-space: nowrap;
}

.chip input,
.drop-area input {
  position: absolute;
  inset: 0;
  height: 100%;
  min-height: 0;
  opacity: 0;
  cursor: pointer;
}

.chip:hover {
  background: var(--recessed);
}
.chip:has([aria-invalid]) {
  border-color: var(--danger);
}

.chip:has(:checked) {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-dark);
}

:is(.chip, .drop-area):has(:focus-visible),
.search:has(input:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.swatch {
  width: 26px;
  height: 26px;
  margin-left: -8px;
  border: 2px solid var(--card);
  border-radius: 50%;
}

.swatch-1 {
  background: #f8e1d0;
}
.swatch-2 {
  background: #efc9a8;
}
.swatch-3 {
  background: #dba97f;
}
.swatch-4 {
  background: #b67f55;
}
.swatch-5 {
  background: #84532f;
}
.swatch-6 {
  background: #5c3823;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  cursor: pointer;
}
.checkbox input {
  width: 24px;
  height: 24px;
  min-height: 0;
  accent-color: var(--accent);
}

.field > .drop-area {
  position: relative;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  min-height: 220px;
  padding: 24px;
  border: 1.5px dashed var(--outline);
  border-radius: var(--tile-radius);
  background: var(--page);
  font-weight: 400;
  text-align: center;
}

.drop-area .icon-tile {
  margin-bottom: 8px;
}
.drop-area strong {
  font-size: 16px;
}
.field > .drop-area:has([aria-invalid]) {
  border-color: var(--danger);
}

.field > .drop-area:is(:hover, [data-has-file]) {
  border-color: var(--accent);
  background: var(--tint);
}

.drop-area[data-has-file] [data-file-name] {
  color: var(--accent);
  font-weight: 600;
}
.field > .drop-area:has(:invalid) {
  border-color: var(--danger);
  background: var(--danger-tint);
}
.drop-area:has(:invalid) [data-file-name] {
  color: var(--danger);
}

.search {
  display: flex;
  align-items: center;
  width: 340px;
  max-width: 100%;
  padding: 0 4px 0 14px;
  border: 1px solid var(--outline);
  border-radius: var(--pill-radius);
  background: var(--card);
  color: var(--text-secondary);
}

.search input {
  min-height: 42px;
  padding: 0 8px;
  border: 0;
  outline: 0;
  color: var(--text);
  font-size: 14px;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  align-self: flex-start;
  padding: 4px;
  border-radius: 22px;
  background: var(--recessed);
  box-shadow: inset 0 0 0 1px var(--border);
}

.tabs a {
  padding: 8px 14px;
  border-radius: var(--pill-radius);
  color: var(--text-secondary);
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
}

.tabs a:hover {
  color: var(--text);
}

.tabs a[aria-current] {
  background: var(--card);
  box-shadow: 0 1px 4px rgb(10 26 47 / 14%);
  color: var(--text);
  font-weight: 600;
}

.tab-count {
  margin-left: 2px;
  color: var(--text-secondary);
  font-size: 12.5px;
  font-weight: 500;
}

summary {
  color: var(--danger);
  font-weight: 600;
  line-height: 28px;
  cursor: pointer;
}
