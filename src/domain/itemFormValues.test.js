import {
  buildFormValues,
  buildSimilarFormValues,
  EMPTY_FORM_VALUES,
  parseFormValues,
} from './itemFormValues';
import itemRules from '../../dev/cases/itemRules.json';

const INPUT_FORMAT = { currency: 'SGD', decimalSeparator: '.' };
const NOW = Date.parse(itemRules.now);
const CAR_VALUES = buildFormValues(itemRules.baseFields.car, INPUT_FORMAT);

function parseValues(values) {
  return parseFormValues(values, INPUT_FORMAT, NOW);
}

describe('parseFormValues', () => {
  it.each(['car', 'bag'])('returns the %s fields that the values were built from', (category) => {
    const fields = { ...itemRules.baseFields[category], stockReference: 'A1', notes: 'One owner' };

    expect(parseValues(buildFormValues(fields, INPUT_FORMAT))).toEqual({ fields, errors: {} });
  });

  it('requires a photo, the attributes, the car fields and a price for a car', () => {
    expect(parseValues({ ...EMPTY_FORM_VALUES, category: 'car' }).errors).toEqual({
      photoIds: 'required',
      brand: 'required',
      model: 'required',
      condition: 'required',
      regMonth: 'required',
      coeExpiry: 'required',
      mileageKm: 'required',
      ownPrice: 'required',
    });
  });

  it.each([
    [{ ownPriceText: '1e5' }, { ownPrice: 'invalid_character' }],
    [{ mileageText: '-5' }, { mileageKm: 'min_value' }],
    [{ coeExpiry: '2021-08-31' }, { coeExpiry: 'min_value' }],
    [{ materials: ['m'.repeat(81)] }, { materials: 'max_length' }],
  ])('reports %j as %j', (overrides, expectedErrors) => {
    expect(parseValues({ ...CAR_VALUES, ...overrides }).errors).toEqual(expectedErrors);
  });

  it('ignores the car values of another category', () => {
    const { fields, errors } = parseValues({ ...CAR_VALUES, category: 'watch', mileageText: '-5' });

    expect(fields.carDetails).toBeNull();
    expect(errors).toEqual({});
  });

  it('trims stockReference and notes', () => {
    const { fields } = parseValues({ ...CAR_VALUES, stockReference: ' A 1 ', notes: 'Dent\n' });

    expect(fields).toMatchObject({ stockReference: 'A 1', notes: 'Dent' });
  });

  it('omits createdAt until a date is chosen', () => {
    expect(parseValues(CAR_VALUES).fields).not.toHaveProperty('createdAt');
  });
});

describe('buildSimilarFormValues', () => {
  it('copies only the category, brand, model, materials and price', () => {
    const item = { ...itemRules.baseFields.bag, stockReference: 'B-204', notes: 'Scuffed' };

    expect(buildSimilarFormValues(item, INPUT_FORMAT)).toEqual({
      ...EMPTY_FORM_VALUES,
      category: 'bag',
      brand: 'Hermès',
      model: 'Kelly 28',
      materials: ['Togo leather'],
      ownPriceText: '24,500',
    });
  });
});
