import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem } from '../../../../dev/fakes/factories';
import {
  fillAttributes,
  getDatePickerProps,
  pickDate,
  pickRegistrationMonth,
  pressOption,
  startItem,
} from '../../../../dev/jest/itemFormSteps';
import { flushPromises, getButton, pressButton, typeText } from '../../../../dev/jest/renderApp';
import { renderAppWithCamera } from '../../../../dev/jest/renderAppWithCamera';

const SEARCH_LABEL = 'Search or type your own';

const listOptionLabels = (name) =>
  screen.getAllByRole('radio', { name }).map((option) => option.props.accessibilityLabel);

async function openDetails(category, items = []) {
  await renderAppWithCamera({ items });
  await startItem(category);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 15, 12) }));

describe('pick lists', () => {
  it('opens the models of the chosen brand', async () => {
    await openDetails('Bag');
    await pressButton(/^Brand:/);

    await pressOption('Hermès');

    expect(listOptionLabels(/Birkin|Boy|Kelly/)).toEqual(['Birkin 30', 'Kelly 28']);
  });

  it('lists recent brands first', async () => {
    await openDetails('Bag', [buildItem({ category: 'bag', brand: 'Prada' })]);

    await pressButton(/^Brand:/);

    expect(listOptionLabels(/Chanel|Hermès|Prada/)).toEqual(['Prada', 'Chanel', 'Hermès']);
  });

  it.each([
    ['Chanel', 'Model: Choose'],
    ['Hermès', 'Model: Kelly 28'],
  ])('after a Hermès Kelly 28, choosing %s leaves "%s"', async (brand, expectedLabel) => {
    await openDetails('Bag');
    await fillAttributes('Hermès', 'Kelly 28');
    await pressButton(/^Brand:/);

    await pressOption(brand);
    await pressButton('Close');

    expect(getButton(expectedLabel)).toBeOnTheScreen();
  });

  it.each([
    ['hermes', 'Brand: Hermès'],
    [' Polène ', 'Brand: Polène'],
  ])('takes the submitted search %j as "%s"', async (text, expectedLabel) => {
    await openDetails('Bag');
    await pressButton(/^Brand:/);
    await typeText(SEARCH_LABEL, text);

    fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');
    await flushPromises();
    await pressButton('Close');

    expect(getButton(expectedLabel)).toBeOnTheScreen();
  });

  it('refuses a typed value of more than 80 characters', async () => {
    await openDetails('Bag');
    await pressButton(/^Brand:/);

    await typeText(SEARCH_LABEL, 'b'.repeat(81));

    expect(screen.getByText('Use 80 characters or fewer.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Use “/ })).not.toBeOnTheScreen();
  });

  it('keeps a material that is still in the search field on Done', async () => {
    await openDetails('Bag');
    await pressButton(/^Material:/);
    await typeText(SEARCH_LABEL, 'Raffia');

    await pressButton('Done');

    expect(getButton('Material: Raffia')).toBeOnTheScreen();
  });

  it('takes listed and typed materials together', async () => {
    await openDetails('Bag');
    await pressButton(/^Material:/);
    await pressOption('Canvas');
    await typeText(SEARCH_LABEL, 'Raffia');

    await pressButton('Use “Raffia”');
    await pressButton('Done');

    expect(getButton('Material: Canvas, Raffia')).toBeOnTheScreen();
  });
});

describe('car fields', () => {
  beforeEach(() => openDetails('Car'));

  it('names each missing value on Next', async () => {
    await pressButton('Next');

    expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
      'Choose a brand.',
      'Choose a model.',
      'Choose a condition.',
      'Choose the month.',
      'Choose the date.',
      'Enter the mileage.',
    ]);
  });

  it('shows no missing-value error on returning with another category', async () => {
    await pressButton('Next');
    await pressButton('Back');

    await pressButton('Bag');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('opens the COE picker ten years after registration', async () => {
    await pickRegistrationMonth('December', 2021);

    await pressButton(/^COE expiry:/);

    expect(getDatePickerProps()).toMatchObject({
      value: new Date(2031, 11, 1, 12),
      minimumDate: new Date(2022, 0, 1, 12),
    });
  });

  it('accepts a registration in the 1930s', async () => {
    await pickRegistrationMonth('June', 1930);

    expect(getButton(/^Registration month: June? 1930$/)).toBeOnTheScreen();
  });

  it('rejects a registration month in the future', async () => {
    await pickRegistrationMonth('February', 2027);

    expect(screen.getByText('The registration month can’t be in the future.')).toBeOnTheScreen();
  });

  it('rejects a COE that expires within the registration month', async () => {
    await pickDate('COE expiry', new Date(2021, 7, 31));

    await pickRegistrationMonth('August', 2021);

    expect(screen.getByText('The COE must expire after the registration month.')).toBeOnTheScreen();
  });

  it('warns of an expired COE', async () => {
    await pickDate('COE expiry', new Date(2027, 0, 14));

    expect(screen.getByText('This COE has expired. You can still save.')).toBeOnTheScreen();
  });
});

describe('More', () => {
  beforeEach(async () => {
    await openDetails('Car', [buildItem({ stockReference: 'SJK 1234 A' })]);
    await pressButton(/^More/);
  });

  it('warns of a reference that a held item has', async () => {
    await typeText('Stock reference', 'sjk1234a');

    expect(screen.getByText(/^Mazda 3 in your stock already has this reference/)).toBeOnTheScreen();
  });

  it('keeps notes that are too long and says so', async () => {
    await typeText('Notes', 'n'.repeat(1001));

    expect(screen.getByText('Use 1,000 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('n'.repeat(1001));
  });

  it('limits the date added to today', async () => {
    await pressButton(/^Date added:/);

    expect(getDatePickerProps().maximumDate).toEqual(new Date(2027, 0, 15, 12));
  });
});
