import { EMPTY_FORM_VALUES, hasBoxContents } from './itemFormValues';
import { getPickListValues } from './pickListOptions';

/** The keys of `next` whose value differs from `previous`. Lists and details compare whole. */
export function listChangedKeys(previous, next) {
  return Object.keys(next).filter(
    (key) => JSON.stringify(previous[key]) !== JSON.stringify(next[key]),
  );
}

export function pickKeys(object, keys) {
  return Object.fromEntries(keys.map((key) => [key, object[key]]));
}

/** Reapplies the edit from `baseValues` to `editedValues` on top of `currentValues`. */
export function rebaseFormValues({ baseValues, editedValues, currentValues }) {
  const changedKeys = listChangedKeys(baseValues, editedValues);
  const wasInBase = (photoId) => baseValues.photoIds.includes(photoId);
  const mergedPhotoIds = new Set([
    ...editedValues.photoIds.filter((id) => !wasInBase(id) || currentValues.photoIds.includes(id)),
    ...currentValues.photoIds.filter((id) => !wasInBase(id)),
  ]);
  return {
    ...currentValues,
    ...pickKeys({ ...editedValues, photoIds: [...mergedPhotoIds] }, changedKeys),
  };
}

/**
 * Returns `values` under another category, less what no longer applies: the previous category's
 * details, and values from its pick lists that the new lists lack. Typed values stay.
 */
export function changeCategory(values, category, pickLists) {
  function isApplicable(field, value) {
    const isListedIn = (listCategory) =>
      getPickListValues(pickLists, { category: listCategory, field, brand: values.brand }).includes(
        value,
      );
    return !isListedIn(values.category) || isListedIn(category);
  }

  const clearedKeys = [
    ...(category === 'car' ? [] : ['regMonth', 'coeExpiry', 'mileageText']),
    ...(hasBoxContents(category) ? [] : ['boxContents']),
    ...(isApplicable('brand', values.brand) ? [] : ['brand', 'model']),
    ...(isApplicable('model', values.model) ? [] : ['model']),
  ];
  return {
    ...values,
    ...pickKeys(EMPTY_FORM_VALUES, clearedKeys),
    category,
    materials: values.materials.filter((material) => isApplicable('material', material)),
  };
}
