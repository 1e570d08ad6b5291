import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { i18n } from '../../src/i18n/i18n';

import './itemFormMocks';

setUpTests();

i18n.options.saveMissing = true;
i18n.options.missingKeyHandler = (languages, namespace, key) => {
  throw new Error(`Translation key ${namespace}:${key} is missing`);
};

// The first render in a test file also loads React Native's lazily required components.
configure({ asyncUtilTimeout: 15_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [{ languageCode: 'en', decimalSeparator: '.' }]);
  return { getLocales, useLocales: getLocales };
});

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

// The test renderer has no layout, and FlashList mounts no row until it has measured one.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewportLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => ({ ...viewportLayout, height: 120 }),
  };
});
