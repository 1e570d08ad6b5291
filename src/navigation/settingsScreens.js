import { LanguageScreen } from '../screens/settings/LanguageScreen';
import { SyncScreen } from '../screens/settings/SyncScreen';
import { TeamScreen } from '../screens/settings/TeamScreen';

export const SETTINGS_SCREENS = [
  { name: 'Language', component: LanguageScreen },
  { name: 'Team', component: TeamScreen },
  { name: 'Sync', component: SyncScreen },
];
