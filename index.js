import { registerRootComponent } from 'expo';
import { Appearance } from 'react-native';

import { createApiClient } from './src/api/apiClient';
import { App } from './src/App';
import { API_URL } from './src/config/api';
import { deviceServices } from './src/device';

// Android's pickers and dialogs would follow the system's dark mode, drawing white on a white card.
Appearance.setColorScheme('light');

const apiClient = createApiClient({ baseUrl: API_URL });

function PhoneApp() {
  return <App services={deviceServices} apiClient={apiClient} />;
}

registerRootComponent(PhoneApp);
