import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { radii, spacing, tones } from '../constants/theme';
import { useStockState } from '../context/StockContext';
import { getDisplayStatus } from '../domain/itemStatus';

const APPEARANCES = {
  listed: tones.success,
  offShelf: tones.neutral,
  sold: tones.dark,
  returned: tones.warning,
  takingOff: tones.info,
  uploading: { ...tones.info, Icon: CloudUpload },
  uploadFailed: { ...tones.brand, Icon: CloudAlert },
};

/** The key under `common:status` that describes `item` now, its uploads included. */
function useDisplayStatus(item) {
  const hasFailedUpload = useStockState((state) =>
    item.photos.some((photo) => state.uploads.get(photo.id)?.state === 'failed'),
  );
  return getDisplayStatus(item, hasFailedUpload);
}

export function StatusChip({ item }) {
  const { t } = useTranslation();
  const displayStatus = useDisplayStatus(item);
  const { color, backgroundColor, Icon } = APPEARANCES[displayStatus];
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      {Icon && <Icon size={14} color={color} />}
      <AppText variant="caption" weight="medium" color={color}>
        {t(`status.${displayStatus}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
