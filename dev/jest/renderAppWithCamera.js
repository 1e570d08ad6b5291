import { screen } from '@testing-library/react-native';

import { resetMediaMocks } from './mediaMocks';
import { createTestServices, renderApp } from './renderApp';

const PICK_LISTS = [
  { category: 'car', field: 'brand', brand: null, values: ['Honda', 'Mazda'] },
  { category: 'car', field: 'model', brand: 'Mazda', values: ['3', 'CX-5'] },
  { category: 'bag', field: 'brand', brand: null, values: ['Chanel', 'Hermès', 'Prada'] },
  { category: 'bag', field: 'model', brand: 'Chanel', values: ['Boy'] },
  { category: 'bag', field: 'model', brand: 'Hermès', values: ['Birkin 30', 'Kelly 28'] },
  { category: 'bag', field: 'material', brand: null, values: ['Canvas', 'Togo leather'] },
];

/** `renderApp` with pick lists and a working camera. */
export function renderAppWithCamera({ services = createTestServices(), ...options } = {}) {
  resetMediaMocks(services.photoFiles);
  return renderApp({ pickLists: PICK_LISTS, services, ...options });
}

/** Kills and relaunches `app`, a result of `renderAppWithCamera`. */
export function restartApp(app) {
  screen.unmount();
  return renderAppWithCamera(app);
}
