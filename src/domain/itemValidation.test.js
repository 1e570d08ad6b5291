import { validateItemFields } from './itemValidation';
import itemRules from '../../dev/cases/itemRules.json';

describe('cases shared with the server', () => {
  it.each(itemRules.validationCases)('validates: $name', ({ base, overrides, expectedErrors }) => {
    const fields = { ...itemRules.baseFields[base], ...overrides };

    expect(validateItemFields(fields, Date.parse(itemRules.now))).toEqual(expectedErrors);
  });
});

describe('validateItemFields', () => {
  it.each([
    ['2027-01-31T23:59', { carDetails: { regMonth: ['max_value'] } }],
    ['2027-02-01T00:00', {}],
  ])('judges a February regMonth by the local time %s', (localTime, expectedErrors) => {
    const { car } = itemRules.baseFields;
    const fields = { ...car, carDetails: { ...car.carDetails, regMonth: '2027-02' } };

    expect(validateItemFields(fields, Date.parse(localTime))).toEqual(expectedErrors);
  });
});
