import { expect, test } from './support/fixtures';
import { getButton, openItem, openTab } from './support/locators';

const SAMPLED_FRAME_COUNT = 20;

/** Clicks `control`, and returns each height at which `selector` is drawn in its first frames. */
async function listDrawnPositions(page, control, selector) {
  const positions = await page.evaluateHandle((sampledSelector) => {
    const samples = [];
    requestAnimationFrame(function sampleFrame() {
      const element = document.querySelector(sampledSelector);
      if (element?.checkVisibility({ opacityProperty: true })) {
        samples.push(element.getBoundingClientRect().y);
      }
      requestAnimationFrame(sampleFrame);
    });
    return samples;
  }, selector);
  await control.click();
  await expect
    .poll(() => positions.evaluate((samples) => samples.length))
    .toBeGreaterThan(SAMPLED_FRAME_COUNT);
  return [...new Set(await positions.jsonValue())];
}

test.beforeEach(async ({ dealer, signIn }) => {
  await dealer.createItems([{}]);
  await signIn(dealer.email);
});

test('with reduced motion, a sheet opens in its final position', async ({ page }) => {
  await openTab(page, 'Stock');

  const positions = await listDrawnPositions(
    page,
    getButton(page, 'Filter'),
    '[aria-modal] [role=heading]',
  );

  expect(positions).toHaveLength(1);
});

test.describe('with full motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a sheet slides fully into view', async ({ page }) => {
    await openTab(page, 'Stock');

    await getButton(page, 'Filter').click();

    await expect(getButton(page, 'Show 1 item')).toBeInViewport({ ratio: 1 });
  });

  test('the Undo of a toast appears in its final position', async ({ page }) => {
    await openItem(page, 'Rolex Submariner');

    const positions = await listDrawnPositions(
      page,
      getButton(page, 'Take Off Shelf'),
      '[data-testid=toast-host] [role=button]',
    );

    expect(positions).toHaveLength(1);
  });
});
