/* The elements of the templates in back_office/. */

.sections {
  display: flex;
  flex-shrink: 0;
  padding: 0 24px;
  overflow-x: auto;
  border-bottom: 1px solid var(--hairline-color);
  background: var(--body-bg);
}

.sections a:any-link {
  padding: 14px 16px 11px;
  border-bottom: 3px solid transparent;
  color: var(--body-quiet-color);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}

.sections a:hover,
.sections a[aria-current] {
  border-bottom-color: var(--brand);
  color: var(--brand-dark);
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 16px;
  margin-bottom: 16px;
}

a.tile:any-link {
  padding: 20px;
  border-radius: 16px;
  background: var(--slate);
  color: var(--button-fg);
  text-decoration: none;
}

a.tile.tile-alert {
  background: var(--brand);
}

a.tile:hover {
  background: var(--charcoal);
}

.tile strong {
  display: block;
  font-size: 32px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  align-items: start;
  gap: 0 16px;
}

.card {
  box-sizing: border-box;
  padding: 20px;
  margin-bottom: 16px;
  overflow-x: auto;
  border: 1px solid var(--hairline-color);
  border-radius: 16px;
  background: var(--body-bg);
}

.card h2 {
  margin: 0 0 12px;
  font-size: 18px;
}

.card table {
  width: 100%;
}

.facts {
  display: grid;
  grid-template-columns: 160px 1fr;
  margin: 0;
}

.facts dt,
.facts dd {
  padding: 10px 0;
  margin: 0;
  border-top: 1px solid var(--hairline-color);
  font-size: 14px;
  font-weight: 400;
  line-height: 22px;
  overflow-wrap: anywhere;
}

.facts dt {
  color: var(--body-quiet-color);
}

.facts > :first-of-type {
  border-top: 0;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-bottom: 16px;
}

.button-row a:not(.button) {
  margin-left: auto;
}

.notice {
  padding: 12px 16px;
  margin: 0 0 16px;
  border-radius: 12px;
  background: var(--message-warning-bg);
  color: var(--warning-fg);
}

.notice a:any-link {
  color: inherit;
  font-weight: 600;
  text-decoration: underline;
}

.chip {
  display: inline-block;
  padding: 1px 10px;
  border-radius: 999px;
  background: var(--hairline-color);
  color: var(--slate);
  font-size: 12px;
  font-weight: 600;
  line-height: 20px;
  white-space: nowrap;
}

.chip-active,
.chip-listed {
  background: var(--message-success-bg);
  color: var(--success-fg);
}

.chip-pending,
.chip-uploading {
  background: #dbeafe;
  color: #1e40af;
}

.chip-returned,
.chip-suspended,
.chip-warning {
  background: var(--message-warning-bg);
  color: var(--warning-fg);
}

.chip-sold {
  background: var(--charcoal);
  color: var(--button-fg);
}

.thumbnail {
  display: grid;
  place-content: center;
  width: 56px;
  aspect-ratio: 1;
  border-radius: 8px;
  background: var(--page-bg);
  color: var(--body-quiet-color);
  font-size: 11px;
  line-height: 14px;
  text-align: center;
}

.photos {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.photos .thumbnail {
  width: 160px;
  border-radius: 12px;
}

.confirmation {
  max-width: 560px;
  padding: 16px 24px 8px;
}

.confirmation > p {
  padding: 12px 16px;
  margin: 8px 0 20px;
  border-radius: 12px;
  background: var(--page-bg);
  line-height: 22px;
}

.confirmation > div {
  margin-bottom: 16px;
}

.confirmation > div > label,
.confirmation legend {
  display: block;
  padding: 0;
  margin-bottom: 4px;
  font-size: 14px;
  font-weight: 600;
}

.confirmation fieldset {
  border: 0;
}

.confirmation fieldset label {
  font-size: 14px;
  line-height: 28px;
}

.confirmation input[type='text'],
.confirmation select {
  box-sizing: border-box;
  width: 100%;
}

.confirmation input {
  accent-color: var(--brand);
}

.confirmation .helptext {
  margin-bottom: 4px;
  color: var(--body-quiet-color);
  font-size: 13px;
}

.confirmation .errorlist li {
  font-size: 14px;
  font-weight: 600;
}

.confirmation .errorlist.nonfield {
  padding: 12px 16px 8px;
  margin-bottom: 16px;
  border-radius: 12px;
  background: var(--brand-tint);
}
