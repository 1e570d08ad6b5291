/* Lotbook's colours and shapes, applied to Django admin's own elements. */

html[data-theme='light'],
:root {
  --brand: #dc2626;
  --brand-dark: #b91c1c;
  --brand-tint: #fee2e2;
  --charcoal: #1f2937;
  --slate: #374151;
  --page-bg: #f3f4f6;
  --success-fg: #065f46;
  --warning-fg: #92400e;

  --primary: var(--slate);
  --secondary: var(--brand);
  --accent: #fff;
  --header-color: #fff;
  --header-branding-color: #fff;
  --body-fg: #111827;
  --body-quiet-color: #4b5563;
  --link-fg: var(--brand-dark);
  --link-hover-color: var(--charcoal);
  --link-selected-fg: var(--brand-dark);
  --hairline-color: #e5e7eb;
  --border-color: #d1d5db;
  --darkened-bg: #f9fafb;
  --selected-bg: var(--page-bg);
  --error-fg: var(--brand-dark);
  --message-success-bg: #d1fae5;
  --message-warning-bg: #fef3c7;
  --message-error-bg: var(--brand-tint);
  --button-bg: var(--slate);
  --button-hover-bg: var(--charcoal);
  --default-button-bg: var(--brand);
  --default-button-hover-bg: var(--brand-dark);
  --delete-button-bg: var(--slate);
  --delete-button-hover-bg: var(--brand-dark);
  --object-tools-bg: var(--slate);
}

body {
  background: var(--page-bg);
}

#header {
  padding: 14px 40px;
}

#site-name a {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 20px;
  font-weight: 400;
}

#user-tools,
#logout-form button {
  font-size: 13px;
  font-weight: 400;
  letter-spacing: 0;
  text-transform: none;
}

#content {
  padding-top: 24px;
}

#content h1 {
  color: var(--body-fg);
  font-size: 24px;
  font-weight: 700;
  overflow-wrap: anywhere;
}

td,
th {
  padding: 10px 12px;
  font-size: 14px;
  line-height: 20px;
  vertical-align: middle;
  font-variant-numeric: tabular-nums;
}

thead th {
  padding: 8px 12px;
  font-size: 12px;
  text-transform: none;
}

table thead th .text a,
table thead th .text span {
  padding: 8px 12px;
}

tbody tr:nth-child(even) {
  background: none;
}

.button,
a.button,
input[type='submit'],
.submit-row input,
.submit-row a.deletelink,
#changelist #toolbar form input[type='submit'],
.object-tools a:link {
  box-sizing: border-box;
  height: 40px;
  padding: 10px 16px;
  border-radius: 8px;
  font-family: inherit;
  font-size: 14px;
  font-weight: 600;
  line-height: 20px;
  letter-spacing: 0;
  text-decoration: none;
  text-transform: none;
}

.submit-row input.default {
  font-weight: 600;
  text-transform: none;
}

.button.default {
  float: none;
  padding: 10px 16px;
  font-weight: 600;
}

.object-tools {
  margin-top: -56px;
}

.object-tools a.addlink {
  background-color: var(--brand);
  background-image: none;
}

input[type='text'],
input[type='password'],
input[type='email'],
textarea,
select,
.vTextField {
  padding: 9px 12px;
  border-radius: 8px;
  font-size: 14px;
}

select:not([multiple]) {
  height: 40px;
}

/* Checkbox lists of groups and permissions. */
.related-widget-wrapper > div {
  max-height: 360px;
  overflow-y: auto;
}

.aligned .related-widget-wrapper label {
  width: auto;
}

/* Django's pop-up cannot add its new record to a checkbox list. */
.related-widget-wrapper > div ~ .add-related {
  display: none;
}

#changelist {
  background: none;
}

#changelist #toolbar {
  padding: 0 0 16px;
  margin: 0;
  border: 0;
  background: none;
}

#changelist-search label {
  display: block;
  margin-bottom: 6px;
  color: var(--body-quiet-color);
  font-size: 13px;
}

#toolbar #searchbar {
  box-sizing: border-box;
  width: 420px;
  height: 40px;
  padding: 0 12px;
  border-radius: 8px;
  font-size: 14px;
}

#changelist .results,
#changelist-filter,
#change-history,
fieldset.module,
.submit-row {
  border: 1px solid var(--hairline-color);
  border-radius: 12px;
  background: var(--body-bg);
}

#changelist .paginator {
  border: 0;
  background: none;
}

#changelist-filter,
#change-history,
fieldset.module {
  overflow: hidden;
}

#changelist-filter {
  flex-basis: 180px;
  margin-left: 24px;
}

#changelist-filter h2 {
  background: var(--charcoal);
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}

#changelist-filter li.selected {
  border-left-color: var(--brand);
  font-weight: 600;
}

fieldset.module h2 {
  border-color: var(--charcoal);
  background: var(--charcoal);
}

.field-format_waiting_time,
.field-format_margin,
.field-format_own_price,
.field-format_retail_price,
.field-format_created_at,
.field-format_applied_at,
.field-format_action_time {
  white-space: nowrap;
}

.field-values textarea {
  width: min(420px, 60vw);
  line-height: 22px;
}

.login #container {
  overflow: hidden;
  border-radius: 16px;
}

.login .submit-row {
  border: 0;
}

.login .submit-row input {
  width: 100%;
  background: var(--brand);
}
