import Images from 'lucide-react-native/icons/images';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../constants/theme';
import { ToolButton } from '../photos/ToolButton';

export const SHUTTER_SIZE = 78;

export function CaptureControls({ editor, isCameraReady, onCapture }) {
  const { t } = useTranslation('itemForm');
  const { photos, retakeId, isBusy, isFull } = editor;
  const canCapture = isCameraReady && !isBusy && !isFull;

  return (
    <View style={styles.row}>
      <ToolButton
        Icon={Images}
        label={t('camera.library')}
        disabled={isBusy || isFull}
        onPress={editor.pickPhotos}
        style={styles.tool}
      />
      <Pressable
        role="button"
        aria-label={t('camera.shutter')}
        disabled={!canCapture}
        onPress={onCapture}
        style={({ pressed }) => [
          styles.shutter,
          pressed && styles.pressed,
          !canCapture && styles.disabled,
        ]}
      >
        <View style={styles.shutterFill} />
      </Pressable>
      {retakeId ? (
        <ToolButton
          Icon={X}
          label={t('common:actions.cancel')}
          disabled={isBusy}
          onPress={editor.clearSelection}
          style={styles.tool}
        />
      ) : (
        <ToolButton
          Icon={RotateCcw}
          label={t('photos.retake')}
          disabled={isBusy || photos.length === 0}
          onPress={() => editor.startRetake(photos.at(-1).id)}
          style={styles.tool}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
  },
  // Equal widths keep the shutter centred.
  tool: { flexBasis: 0 },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.textOnDark,
    borderRadius: radii.pill,
  },
  shutterFill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.textOnDark },
  pressed: { padding: spacing.sm },
  disabled: { opacity: 0.35 },
});
