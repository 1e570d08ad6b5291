import {
  filterOptions,
  listOptions,
  listRecentBrands,
  resolveTypedOption,
} from './pickListOptions';

const PICK_LISTS = [
  { category: 'bag', field: 'brand', brand: null, values: ['Chanel', 'Hermès'] },
  { category: 'bag', field: 'model', brand: 'Chanel', values: ['Boy'] },
  { category: 'bag', field: 'model', brand: 'Hermès', values: ['Birkin 30', 'Kelly 28'] },
  { category: 'bag', field: 'material', brand: null, values: ['Canvas'] },
  { category: 'watch', field: 'brand', brand: null, values: ['Rolex'] },
];

function buildBag(overrides) {
  return {
    category: 'bag',
    brand: 'Hermès',
    model: 'Kelly 28',
    materials: [],
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

describe('listOptions', () => {
  it.each([
    ['Hermès', ['Birkin 30', 'Kelly 28']],
    ['HERMES', ['Birkin 30', 'Kelly 28']],
    ['Chanel', ['Boy']],
    ['Polène', []],
  ])('lists the models of the brand %s', (brand, expected) => {
    expect(listOptions(PICK_LISTS, [], { category: 'bag', field: 'model', brand })).toEqual(
      expected,
    );
  });

  it.each([
    ['brand', ['Chanel', 'Hermès', 'Polène']],
    ['model', ['Birkin 30', 'Kelly 28', 'Plume']],
    ['material', ['Canvas', 'Raffia']],
  ])('appends each %s typed for an earlier item', (field, expected) => {
    const items = [
      buildBag({ model: 'Plume', materials: ['Raffia', 'canvas'] }),
      buildBag({ brand: 'Polène', model: 'Numéro Un' }),
      buildBag({ category: 'watch', brand: 'Ming', model: '17.09', materials: ['Titanium'] }),
    ];

    const options = listOptions(PICK_LISTS, items, { category: 'bag', field, brand: 'Hermès' });

    expect(options).toEqual(expected);
  });
});

describe('listRecentBrands', () => {
  it('orders the brands of the category by their latest item', () => {
    const items = [
      buildBag({ brand: 'Chanel', createdAt: '2027-01-02T00:00:00Z' }),
      buildBag({ brand: 'Hermès', createdAt: '2027-01-03T00:00:00Z' }),
      buildBag({ brand: 'Hermès', createdAt: '2027-01-01T00:00:00Z' }),
      buildBag({ category: 'watch', brand: 'Rolex', createdAt: '2027-01-04T00:00:00Z' }),
    ];

    expect(listRecentBrands(items, 'bag')).toEqual(['Hermès', 'Chanel']);
  });

  it('returns at most five brands', () => {
    const items = [...'ABCDEFG'].map((brand) => buildBag({ brand }));

    expect(listRecentBrands(items, 'bag')).toHaveLength(5);
  });
});

describe('filterOptions', () => {
  const OPTIONS = [
    'Aston Martin',
    'CR-V',
    'Hermès',
    'Yamaha',
    'Maserati',
    'Mazda',
    'Mini Kelly',
    'Mini',
  ];

  it.each([
    ['ma', ['Maserati', 'Mazda', 'Aston Martin', 'Yamaha']],
    [' HERMES ', ['Hermès']],
    ['crv', ['CR-V']],
    ['kelly mini', ['Mini Kelly']],
    ['mini', ['Mini', 'Mini Kelly']],
    ['zeekr', []],
    ['', OPTIONS],
  ])('filters and ranks by the query %j', (query, expected) => {
    expect(filterOptions(OPTIONS, query)).toEqual(expected);
  });
});

describe('resolveTypedOption', () => {
  it.each([
    ['hermes', 'Hermès'],
    [' ＨＥＲＭＥＳ ', 'Hermès'],
    ['jaeger lecoultre', 'Jaeger-LeCoultre'],
    ['Prius+', 'Prius+'],
    ['  Delvaux   Paris ', 'Delvaux Paris'],
  ])('resolves %j to %j', (text, expected) => {
    expect(resolveTypedOption(['Hermès', 'Jaeger-LeCoultre', 'Prius'], text)).toBe(expected);
  });
});
