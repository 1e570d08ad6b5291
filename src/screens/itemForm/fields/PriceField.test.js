import { render, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { PriceField } from './PriceField';
import { buildBusiness } from '../../../../dev/fakes/factories';
import { useSession } from '../../../context/SessionContext';
import '../../../i18n/i18n';

jest.mock('../../../context/SessionContext');

function renderPriceField({ currency = 'SGD', decimalSeparator = '.', ...props }) {
  useSession.mockReturnValue({ session: { business: buildBusiness({ currency, marginPct: 15 }) } });
  useLocales.mockReturnValue([{ languageCode: 'en', decimalSeparator }]);
  render(<PriceField onChangeText={jest.fn()} {...props} />);
}

it.each([
  [{ value: '100,000' }, '+ $15,000', '$115,000'],
  [{ value: '19.99' }, '+ $3', '$22.99'],
  [{ value: '1234,56', decimalSeparator: ',' }, '+ $185.18', '$1,419.74'],
  [{ value: '1,000', currency: 'JPY' }, '+ ¥150', '¥1,150'],
])('shows for %j the margin %s and the retail price %s', (props, margin, retailPrice) => {
  renderPriceField(props);

  expect(screen.getByText(margin)).toBeOnTheScreen();
  expect(screen.getByText(retailPrice)).toBeOnTheScreen();
});

it('shows the stored retail price while the own price is unchanged', () => {
  renderPriceField({ value: '8,975', savedItem: { ownPrice: 897_500, retailPrice: 987_250 } });

  expect(screen.getByText('$9,872.50')).toBeOnTheScreen();
});

it.each([
  ['', 'Enter your price.'],
  ['0', 'Enter a price above $0.'],
  ['-5', 'Enter a price above $0.'],
  ['100,000,001', 'Enter a price of $100,000,000 or less.'],
  ['1e5', 'Use digits only, in SGD, like 1,234.50.'],
  ['1234,56', 'A comma, dot or space is out of place. Enter it like 1,234.50.'],
  ['1.234', 'That’s too many decimal places for SGD. Enter it like 1,234.50.'],
])('explains the submitted price %j', (value, expectedMessage) => {
  renderPriceField({ value, isSubmitted: true });

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it.each(['', '0.', '100,0'])('shows no error for %j while it may be unfinished', (value) => {
  renderPriceField({ value, isSubmitted: false });

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
