import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FormField } from '../components/FormField';
import { Notice } from '../components/Notice';

describe('a screen reader', () => {
  it.each([
    { name: 'a field error', element: <FormField error="Enter a price" /> },
    { name: 'a notice', element: <Notice message="Enter a price" /> },
  ])('announces $name', ({ element }) => {
    render(element);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Enter a price']]);
  });

  it('announces nothing for a valid field', () => {
    render(<FormField label="Price" hint="Before the margin" />);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});
