import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../dev/fakes/factories';
import { openAddItem, openItem, pressOption, takePhoto } from '../../../dev/jest/itemFormSteps';
import { getButton, pressButton } from '../../../dev/jest/renderApp';
import { renderAppWithCamera, restartApp } from '../../../dev/jest/renderAppWithCamera';

const DRAFT_HINT = 'You have an unfinished item';

async function startDraft(items) {
  const app = await renderAppWithCamera({ items });
  await openAddItem();
  await takePhoto();
  return app;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 15, 12) }));

describe.each([
  ['with stock', [buildItem()]],
  ['with no stock', []],
])('Add Item %s', (_, items) => {
  it('has a badge and a hint after a kill left a draft', async () => {
    const app = await startDraft(items);

    await restartApp(app);

    expect(screen.getByTestId('draft-badge')).toBeOnTheScreen();
    expect(getButton('Add Item')).toHaveProp('accessibilityHint', DRAFT_HINT);
  });

  it('has no badge or hint after the draft is discarded', async () => {
    await startDraft(items);

    await pressButton('Close');

    expect(screen.queryByTestId('draft-badge')).not.toBeOnTheScreen();
    expect(getButton('Add Item')).not.toHaveProp('accessibilityHint', DRAFT_HINT);
  });
});

it('shows no badge for the draft of an edit', async () => {
  const item = buildItem();
  const app = await renderAppWithCamera({ items: [item] });
  await openItem(item);
  await pressButton('Edit');
  await pressOption('Fair');

  await restartApp(app);

  expect(screen.queryByTestId('draft-badge')).not.toBeOnTheScreen();
});
