import { act, screen } from '@testing-library/react-native';

import { buildItem } from '../../dev/fakes/factories';
import { pressOption } from '../../dev/jest/itemFormSteps';
import { getButton, openTab, pressButton, typeText } from '../../dev/jest/renderApp';
import { renderAppWithCamera } from '../../dev/jest/renderAppWithCamera';
import { getRowNames } from '../../dev/jest/stockScreen';
import { i18n } from '../i18n/i18n';
import { zh } from '../i18n/locales/zh';

/** Renders Stock in Chinese. The Kelly has one starter material and one that was typed. */
async function renderChineseStock() {
  const items = [
    buildItem({ category: 'bag', model: 'Kelly 28', materials: ['Togo leather', 'Wicker'] }),
    buildItem({ category: 'bag', model: 'Birkin 30', materials: ['帆布'] }),
  ];
  const { apiClient } = await renderAppWithCamera({ items });
  await openTab('Stock');
  await act(() => i18n.changeLanguage('zh'));
  return { getServerItem: () => apiClient.server.getItem(items[0].id) };
}

async function renderChineseForm() {
  const app = await renderChineseStock();
  await pressButton(/Kelly 28/);
  await pressButton(zh.item.actions.edit);
  return app;
}

async function renderMaterialSearch(query) {
  const app = await renderChineseForm();
  await pressButton(/^材质/);
  await typeText(zh.itemForm.options.search, query);
  return app;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 15, 12) }));

describe('starter materials in Chinese', () => {
  it('are translated in a stock row', async () => {
    await renderChineseStock();

    expect(screen.getByText('Togo 牛皮、Wicker · 良好')).toBeOnTheScreen();
  });

  it("are found by Stock's search", async () => {
    await renderChineseStock();

    await typeText(zh.stock.search, '牛皮');

    expect(getRowNames()).toEqual(['Hermès Kelly 28']);
  });

  it('are translated on Item Detail', async () => {
    await renderChineseStock();

    await pressButton(/Kelly 28/);

    expect(screen.getByText('Togo 牛皮、Wicker')).toBeOnTheScreen();
  });

  it('are translated in the item form', async () => {
    await renderChineseForm();

    expect(getButton(/^材质/)).toHaveTextContent('Togo 牛皮、Wicker');
  });

  it.each(['canv', '帆'])("are listed once by the picker's search for %j", async (query) => {
    await renderMaterialSearch(query);

    expect(screen.getAllByRole('checkbox', { name: /帆布|牛皮/ })).toHaveLength(1);
    expect(screen.getByRole('checkbox', { name: '帆布' })).toBeOnTheScreen();
  });

  it('are not listed beside a typed material of the same name', async () => {
    await renderChineseStock();
    await pressButton(/Birkin 30/);
    await pressButton(zh.item.actions.edit);

    await pressButton(/^材质/);

    expect(screen.getByRole('checkbox', { name: '帆布' })).toBeChecked();
  });

  it('are stored in English when picked', async () => {
    const { getServerItem } = await renderMaterialSearch('');
    await pressOption('帆布');
    await pressButton(zh.common.actions.done);

    await pressButton(zh.itemForm.edit.save);

    expect(getServerItem().materials).toEqual(['Togo leather', 'Wicker', 'Canvas']);
  });

  it.each([
    ['帆布', 'Canvas'],
    ['藤编', '藤编'],
  ])('turn the typed text %j into the stored value %j', async (text, expectedMaterial) => {
    const { getServerItem } = await renderMaterialSearch(text);
    await pressButton(zh.common.actions.done);

    await pressButton(zh.itemForm.edit.save);

    expect(getServerItem().materials).toEqual(['Togo leather', 'Wicker', expectedMaterial]);
  });
});
