import { toMonthString } from './calendar';
import {
  BOX_CONTENTS,
  CATEGORIES,
  CONDITIONS,
  MAX_MATERIAL_COUNT,
  MAX_MILEAGE_KM,
  MAX_NOTES_LENGTH,
  MAX_OWN_PRICE,
  MAX_PHOTO_COUNT,
  MAX_TEXT_LENGTH,
} from '../constants/item';

/**
 * Validates the `fields` of a `createItem` operation. Returns the error codes that the server
 * would return, keyed and nested like the fields; an empty object means valid.
 */
export function validateItemFields(fields, now) {
  const errors = collectErrors({
    category: validateChoice(fields.category, CATEGORIES),
    brand: validateRequiredText(fields.brand),
    model: validateRequiredText(fields.model),
    materials: validateMaterials(fields.materials),
    condition: validateChoice(fields.condition, CONDITIONS),
    ownPrice: validateRange(fields.ownPrice, 1, MAX_OWN_PRICE),
    photoIds: validatePhotoIds(fields.photoIds),
    stockReference: validateLength(fields.stockReference ?? '', MAX_TEXT_LENGTH),
    notes: validateLength(fields.notes ?? '', MAX_NOTES_LENGTH),
    carDetails: fields.carDetails && validateCarDetails(fields.carDetails, now),
    luxuryDetails: fields.luxuryDetails && validateLuxuryDetails(fields.luxuryDetails),
  });
  return errors ?? {};
}

function validateCarDetails({ regMonth, coeExpiry, mileageKm }, now) {
  return collectErrors({
    regMonth: validateRegMonth(regMonth, now),
    coeExpiry: validateCoeExpiry(coeExpiry, regMonth),
    mileageKm: validateRange(mileageKm, 0, MAX_MILEAGE_KM),
  });
}

function validateLuxuryDetails({ boxContents }) {
  return collectErrors({
    boxContents: collectErrors(boxContents.map((value) => validateChoice(value, BOX_CONTENTS))),
  });
}

function validateRegMonth(regMonth, now) {
  if (regMonth === null) return ['null'];
  if (!/^\d{4}-(0[1-9]|1[0-2])$/.test(regMonth)) return ['invalid'];
  return regMonth > toMonthString(now) ? ['max_value'] : null;
}

function validateCoeExpiry(coeExpiry, regMonth) {
  if (coeExpiry === null) return ['null'];
  return regMonth !== null && coeExpiry.slice(0, 7) <= regMonth ? ['min_value'] : null;
}

function validateMaterials(materials) {
  return (
    validateLength(materials, MAX_MATERIAL_COUNT) ??
    collectErrors(materials.map(validateRequiredText))
  );
}

function validatePhotoIds(photoIds) {
  return photoIds.length === 0 ? ['empty'] : validateLength(photoIds, MAX_PHOTO_COUNT);
}

function validateChoice(value, choices) {
  if (value === null) return ['null'];
  return choices.includes(value) ? null : ['invalid_choice'];
}

function validateRequiredText(text) {
  return text.trim() === '' ? ['blank'] : validateLength(text, MAX_TEXT_LENGTH);
}

// Spreading counts a string in code points, as the server does.
function validateLength(sequence, maxLength) {
  return [...sequence].length > maxLength ? ['max_length'] : null;
}

function validateRange(value, minimum, maximum) {
  if (value === null) return ['null'];
  if (value < minimum) return ['min_value'];
  return value > maximum ? ['max_value'] : null;
}

/** Keeps the entries of an object or array that hold an error. Returns null if none does. */
function collectErrors(results) {
  const entries = Object.entries(results).filter(([, errors]) => errors);
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}
