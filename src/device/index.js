import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';

import { DatePicker } from './DatePicker';
import { confirm } from './dialogs';
import { photoFiles } from './photoFiles';

/** The services that <App> takes, as a phone provides them. */
export const deviceServices = {
  storage: AsyncStorage,
  photoFiles,
  DatePicker,
  confirm,
  openSystemSettings: openSettings,
};
