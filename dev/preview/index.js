import './inputSelection';
import './preview.css';
import { registerRootComponent } from 'expo';

import { previewServices } from './previewServices';
import { createApiClient } from '../../src/api/apiClient';
import { App } from '../../src/App';

// Browser tests set window.testApiUrl, so that one build serves a server on any port.
const apiClient = createApiClient({
  baseUrl: window.testApiUrl ?? process.env.EXPO_PUBLIC_API_URL,
});

function PreviewApp() {
  return <App services={previewServices} apiClient={apiClient} />;
}

registerRootComponent(PreviewApp);
