import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

/** The icon and tone for each result of `getSyncStatus`. */
export const SYNC_STATUS_APPEARANCES = {
  offline: { Icon: WifiOff, tone: 'warning' },
  needsAttention: { Icon: TriangleAlert, tone: 'warning' },
  failed: { Icon: CloudAlert, tone: 'warning' },
  uploadFailed: { Icon: CloudAlert, tone: 'brand' },
  syncing: { Icon: CloudUpload, tone: 'info' },
  upToDate: { Icon: CloudCheck, tone: 'success' },
};
