import { changeCategory, listChangedKeys, rebaseFormValues } from './itemChanges';
import { buildFormValues } from './itemFormValues';
import itemRules from '../../dev/cases/itemRules.json';

const INPUT_FORMAT = { currency: 'SGD', decimalSeparator: '.' };
const CAR_VALUES = buildFormValues(itemRules.baseFields.car, INPUT_FORMAT);
const BAG_VALUES = buildFormValues(itemRules.baseFields.bag, INPUT_FORMAT);
const PICK_LISTS = [
  { category: 'car', field: 'brand', brand: null, values: ['Mazda'] },
  { category: 'bag', field: 'brand', brand: null, values: ['Hermès'] },
  { category: 'bag', field: 'model', brand: 'Hermès', values: ['Kelly 28'] },
  { category: 'bag', field: 'material', brand: null, values: ['Togo leather'] },
  { category: 'jewellery', field: 'brand', brand: null, values: ['Hermès'] },
];

describe('listChangedKeys', () => {
  it('compares lists and details by content', () => {
    const previous = { materials: ['Silk'], carDetails: { mileageKm: 1 }, brand: 'A' };
    const next = { materials: ['Silk'], carDetails: { mileageKm: 2 }, brand: 'B' };

    expect(listChangedKeys(previous, next)).toEqual(['carDetails', 'brand']);
  });
});

describe('rebaseFormValues', () => {
  it('keeps the edited values and takes the others from the current values', () => {
    const values = rebaseFormValues({
      baseValues: CAR_VALUES,
      editedValues: { ...CAR_VALUES, ownPriceText: '95,000' },
      currentValues: { ...CAR_VALUES, ownPriceText: '98,000', mileageText: '42,000' },
    });

    expect(values).toEqual({ ...CAR_VALUES, ownPriceText: '95,000', mileageText: '42,000' });
  });

  it.each([
    ['both added one', 'ab', 'abc', 'abd', 'abcd'],
    ['each removed one', 'abc', 'bc', 'ab', 'b'],
    ['only the edit reordered', 'ab', 'ba', 'abc', 'bac'],
    ['only the current values reordered', 'ab', 'ab', 'ba', 'ba'],
    ['the edit has already been applied', 'a', 'ab', 'ab', 'ab'],
  ])('merges photos when %s', (_, base, edited, current, expected) => {
    const { photoIds } = rebaseFormValues({
      baseValues: { photoIds: [...base] },
      editedValues: { photoIds: [...edited] },
      currentValues: { photoIds: [...current] },
    });

    expect(photoIds).toEqual([...expected]);
  });
});

describe('changeCategory', () => {
  it.each([
    ['car to bag', CAR_VALUES, 'bag', ['brand', 'model', 'regMonth', 'coeExpiry', 'mileageText']],
    ['bag to jewellery', BAG_VALUES, 'jewellery', ['model', 'materials']],
    ['bag to watch', BAG_VALUES, 'watch', ['brand', 'model', 'materials', 'boxContents']],
    ['typed values', { ...BAG_VALUES, category: 'other', boxContents: [] }, 'watch', []],
  ])('clears only what no longer applies: %s', (_, values, category, expectedKeys) => {
    const nextValues = changeCategory(values, category, PICK_LISTS);

    expect(listChangedKeys(values, nextValues)).toEqual(['category', ...expectedKeys]);
  });
});
