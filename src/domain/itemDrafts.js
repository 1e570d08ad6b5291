import { listChangedKeys, pickKeys, rebaseFormValues } from './itemChanges';
import {
  buildFormValues,
  buildSimilarFormValues,
  EMPTY_FORM_VALUES,
  getItemFields,
  parseFormValues,
} from './itemFormValues';
import { canEdit } from './itemStatus';

// A draft is the state of one item form, stored so that it survives a kill:
//   itemId          the item to create or update
//   refusalIds      the refusals that saving resolves
//   loadedFields    the item's fields when the form opened; null for a new item
//   pristineValues  the values when the form opened
//   values          the values now
//   step            the open step of Add Item
//   isLibraryOpen   whether the system's photo picker is open

const NEW_ITEM_DRAFT_KEY = 'newItem';

export function getDraftKey({ itemId, refusalId }) {
  return refusalId ?? itemId ?? NEW_ITEM_DRAFT_KEY;
}

/** The refusal `refusalId` and those of the operations that were queued behind it. */
export function listRefusalsOfNewItem(refusals, refusalId) {
  const itemId = refusals.find(({ clientId }) => clientId === refusalId)?.operation.itemId;
  return refusals.filter(({ operation }) => operation.itemId === itemId);
}

export function buildNewItemDraft({ itemId, similarItem, refusals, inputFormat }) {
  const values = buildNewItemValues({ similarItem, refusals, inputFormat });
  const refusalIds = refusals.map(({ clientId }) => clientId);
  return { itemId, refusalIds, loadedFields: null, pristineValues: values, values };
}

function buildNewItemValues({ similarItem, refusals, inputFormat }) {
  if (similarItem) return buildSimilarFormValues(similarItem, inputFormat);
  if (refusals.length === 0) return EMPTY_FORM_VALUES;
  const fields = Object.assign({}, ...refusals.map(({ operation }) => operation.fields));
  return buildFormValues(fields, inputFormat);
}

/** The item as it now is, with the changes of `refusal` and then of `storedDraft` reapplied. */
export function buildEditDraft({ item, refusal, storedDraft, inputFormat }) {
  const loadedFields = getItemFields(item);
  const buildValues = (overrides) =>
    buildFormValues({ ...loadedFields, ...overrides }, inputFormat);
  const pristineValues = rebaseFormValues({
    baseValues: buildValues(refusal?.operation.previousFields),
    editedValues: buildValues(refusal?.operation.fields),
    currentValues: buildValues(),
  });
  const values = storedDraft
    ? rebaseFormValues({
        baseValues: storedDraft.pristineValues,
        editedValues: storedDraft.values,
        currentValues: pristineValues,
      })
    : pristineValues;
  const refusalIds = refusal ? [refusal.clientId] : [];
  return { itemId: item.id, refusalIds, loadedFields, pristineValues, values };
}

/** The `fields` and `previousFields` of the `updateItem` operation for a valid edit draft. */
export function buildItemUpdate({ loadedFields, values }, inputFormat, now) {
  const parseFields = (formValues) => parseFormValues(formValues, inputFormat, now).fields;
  const editedFields = parseFields(values);
  // Both sides pass through the form, so that its own clean-up of text counts as no change.
  const uneditedFields = parseFields(buildFormValues(loadedFields, inputFormat));
  const changedKeys = listChangedKeys(uneditedFields, editedFields);
  return {
    fields: pickKeys(editedFields, changedKeys),
    previousFields: pickKeys(loadedFields, changedKeys),
  };
}

/** The draft that `state` holds under `draftKey`, or null if there is none to resume. */
export function getResumableDraft(state, draftKey) {
  const draft = state.drafts[draftKey];
  return draft && !isDraftObsolete(draft, state) ? draft : null;
}

/** Whether Add Item would offer to finish an item. */
export function hasNewItemDraft(state) {
  return getResumableDraft(state, NEW_ITEM_DRAFT_KEY) !== null;
}

/** Whether no form can open `draft` any more. */
export function isDraftObsolete(draft, { itemsById, refusals, hasDownloaded }) {
  const isPending = (refusalId) => refusals.some(({ clientId }) => clientId === refusalId);
  if (!draft.refusalIds.every(isPending)) return true;
  const item = itemsById.get(draft.itemId);
  // A new item already exists if the app was killed between saving it and removing its draft.
  if (!draft.loadedFields) return Boolean(item);
  // Until a download is complete, such as the one after a 401, a missing item may yet arrive.
  return item ? !canEdit(item) : hasDownloaded;
}
