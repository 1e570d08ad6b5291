import { registerRootComponent } from 'expo';

import { createApiClient } from './src/api/apiClient';
import { App } from './src/App';
import { API_URL } from './src/config/api';
import { deviceServices } from './src/device';

const apiClient = createApiClient({ baseUrl: API_URL });

function PhoneApp() {
  return <App services={deviceServices} apiClient={apiClient} />;
}

registerRootComponent(PhoneApp);
