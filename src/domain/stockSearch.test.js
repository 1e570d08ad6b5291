import { searchItems } from './stockSearch';
import { buildItem } from '../../dev/fakes/factories';

const ITEMS = [
  buildItem({ brand: 'Hermès', model: 'Kelly 28', notes: 'Consigned.\n陈太太寄卖' }),
  buildItem({ brand: 'Honda', model: 'CR-V', stockReference: 'SJK 1234 A' }),
  buildItem({ brand: 'Mazda', model: '3', stockReference: 'LOT-007' }),
  buildItem({ brand: 'Mazda', model: 'CX-5', stockReference: 'SMA8339B' }),
  buildItem({ brand: 'Van Cleef & Arpels', model: 'Alhambra', materials: ['Rose gold'] }),
];

const searchModels = (query) => searchItems(ITEMS, query).map((item) => item.model);

describe('searchItems', () => {
  it.each([
    ['case, accents and word order', 'kelly HERMES', 'Kelly 28'],
    ['separators in the model', 'crv', 'CR-V'],
    ['spaces in the stock reference', 'sjk1234a', 'CR-V'],
    ['spaces in the query', 'sma 8339 b', 'CX-5'],
    ['full-width forms', 'ＳＪＫ１２３４', 'CR-V'],
    ['the space between brand and model', 'mazda3', '3'],
    ['"and" in place of "&"', 'van cleef and arpels', 'Alhambra'],
    ['leading zeros', 'lot 7', '3'],
  ])('ignores %s', (_, query, expectedModel) => {
    expect(searchModels(query)).toEqual([expectedModel]);
  });

  it.each(['consign', '寄卖'])('finds "%s" in the notes', (query) => {
    expect(searchModels(query)).toEqual(['Kelly 28']);
  });

  it('finds a material', () => {
    expect(searchModels('rose gold')).toEqual(['Alhambra']);
  });

  it.each(['玫瑰金', 'rose gold'])('finds a material as "%s" after a language change', (query) => {
    searchItems(ITEMS, query);

    const matches = searchItems(ITEMS, query, () => '玫瑰金');

    expect(matches).toMatchObject([{ model: 'Alhambra' }]);
  });

  it('finds the last digits of a stock reference', () => {
    expect(searchModels('339')).toEqual(['CX-5']);
  });

  it('does not match a short number inside a longer one', () => {
    expect(searchModels('mazda 3')).toEqual(['3']);
  });

  it('requires every term', () => {
    expect(searchModels('mazda kelly')).toEqual([]);
  });

  it('does not match a term across two fields', () => {
    expect(searchModels('crvsjk')).toEqual([]);
  });

  it.each(['', '   ', '(.*'])(
    'returns every item for "%s", which has no letter or digit',
    (query) => {
      expect(searchItems(ITEMS, query)).toEqual(ITEMS);
    },
  );

  it('finds an edited item by its new text', () => {
    searchItems(ITEMS, 'kelly');
    const editedItem = { ...ITEMS[0], model: 'Birkin 30' };

    expect(searchItems([editedItem], 'birkin')).toEqual([editedItem]);
  });
});
