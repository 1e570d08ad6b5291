import { validateItemFields } from './itemValidation';
import { formatMileageInput, formatPriceInput, parseMileage, parsePrice } from './numberInput';
import { cleanMultilineText, cleanSingleLineText } from './textInput';

// "Values" are the flat state of the item form, with numbers as typed. "Fields" are the same data
// in the shape of the API. `inputFormat` is `{ currency, decimalSeparator }`.

export const EMPTY_FORM_VALUES = {
  photoIds: [],
  category: null,
  brand: '',
  model: '',
  materials: [],
  condition: null,
  regMonth: null,
  coeExpiry: null,
  mileageText: '',
  boxContents: [],
  ownPriceText: '',
  createdAt: null,
  stockReference: '',
  notes: '',
};

export function hasBoxContents(category) {
  return category === 'bag' || category === 'jewellery';
}

export function getItemFields(item) {
  return {
    photoIds: item.photos.map((photo) => photo.id),
    category: item.category,
    brand: item.brand,
    model: item.model,
    materials: item.materials,
    condition: item.condition,
    carDetails: item.carDetails,
    luxuryDetails: item.luxuryDetails,
    ownPrice: item.ownPrice,
    createdAt: item.createdAt,
    stockReference: item.stockReference,
    notes: item.notes,
  };
}

export function buildFormValues(fields, inputFormat) {
  const { carDetails, luxuryDetails, ownPrice, ...otherFields } = fields;
  return {
    ...EMPTY_FORM_VALUES,
    ...otherFields,
    ...luxuryDetails,
    ...(carDetails && {
      regMonth: carDetails.regMonth,
      coeExpiry: carDetails.coeExpiry,
      mileageText: formatMileageInput(carDetails.mileageKm, inputFormat),
    }),
    ownPriceText: formatPriceInput(ownPrice, inputFormat),
  };
}

/** The values that near-identical items share. */
export function buildSimilarFormValues(item, inputFormat) {
  const { category, brand, model, materials, ownPrice } = item;
  return buildFormValues({ category, brand, model, materials, ownPrice }, inputFormat);
}

/**
 * Returns `{ fields, errors }`. `errors` maps a field name, with the car fields at the top level,
 * to one error code; `fields` can be saved only if it is empty.
 */
export function parseFormValues(values, inputFormat, now) {
  const isCar = values.category === 'car';
  const ownPrice = parsePrice(values.ownPriceText, inputFormat);
  const mileage = parseMileage(values.mileageText, inputFormat);
  const fields = {
    photoIds: values.photoIds,
    category: values.category,
    brand: values.brand,
    model: values.model,
    materials: values.materials,
    condition: values.condition,
    carDetails: isCar
      ? { regMonth: values.regMonth, coeExpiry: values.coeExpiry, mileageKm: mileage.value ?? null }
      : null,
    luxuryDetails: hasBoxContents(values.category) ? { boxContents: values.boxContents } : null,
    ownPrice: ownPrice.value ?? null,
    ...(values.createdAt && { createdAt: values.createdAt }),
    stockReference: cleanSingleLineText(values.stockReference),
    notes: cleanMultilineText(values.notes),
  };
  const errors = {
    ...flattenErrors(validateItemFields(fields, now)),
    ...(ownPrice.error && { ownPrice: ownPrice.error }),
    ...(isCar && mileage.error && { mileageKm: mileage.error }),
  };
  return { fields, errors };
}

/** Reduces errors in the API's shape to the first code of each field of the form. */
function flattenErrors({ carDetails, luxuryDetails, ...otherErrors }) {
  const entries = Object.entries({ ...otherErrors, ...carDetails, ...luxuryDetails });
  return Object.fromEntries(
    entries.map(([name, errors]) => {
      const [code] = Object.values(errors).flat();
      return [name, ['blank', 'null', 'empty'].includes(code) ? 'required' : code];
    }),
  );
}
