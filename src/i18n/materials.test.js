import { readFileSync } from 'node:fs';

import { translateMaterial } from './materials';
import { PROJECT_DIRECTORY } from '../../dev/harness/paths';
import { CATEGORIES } from '../constants/item';

function readStarterMaterials(category) {
  const filePath = `${PROJECT_DIRECTORY}/server/stock/starter_pick_lists/${category}.toml`;
  const [, arrayText] = readFileSync(filePath, 'utf8').match(/^materials = \[([^\]]+)\]/m);
  return arrayText.match(/"[^"]+"/g).map((quotedText) => JSON.parse(quotedText));
}

describe('translateMaterial', () => {
  it.each([
    ['Yellow gold', 'zh', '黄金'],
    ['Yellow gold', 'en', 'Yellow gold'],
    ['Gold: 18.5 g', 'zh', 'Gold: 18.5 g'],
    ['constructor', 'zh', 'constructor'],
  ])('shows %j in %s as %j', (material, language, expected) => {
    expect(translateMaterial(material, language)).toBe(expected);
  });
});

describe.each(CATEGORIES)("the server's starter materials for the category %s", (category) => {
  const materials = readStarterMaterials(category);
  const chineseNames = materials.map((material) => translateMaterial(material, 'zh'));

  it('all have a Chinese name', () => {
    expect(chineseNames.filter((name) => materials.includes(name))).toEqual([]);
  });

  it('have distinct Chinese names', () => {
    expect([...new Set(chineseNames)]).toEqual(chineseNames);
  });
});
