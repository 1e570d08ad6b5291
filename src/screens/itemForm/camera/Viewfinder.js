import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ItemPhoto } from '../../../components/ItemPhoto';
import { colors, spacing } from '../../../constants/theme';
import { PhotoProblem } from '../photos/PhotoProblem';

/** The square: the live camera, under the photo being reviewed. It shrinks on a short screen. */
export function Viewfinder({ camera, cameraRef, editor, reviewedPhoto }) {
  const { t } = useTranslation('itemForm');
  const { width } = useWindowDimensions();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.container, { height: width }]}>
      <View style={styles.square}>
        {camera.isMounted && isFocused && (
          // iOS crops the picture to this view, so the view itself has to be square.
          <CameraView
            ref={cameraRef}
            responsiveOrientationWhenOrientationLocked
            onCameraReady={camera.markReady}
            onMountError={camera.markUnavailable}
            style={StyleSheet.absoluteFill}
          />
        )}
        {!camera.isMounted && !reviewedPhoto && <CameraStatus camera={camera} />}
        {reviewedPhoto && <ItemPhoto photo={reviewedPhoto} style={StyleSheet.absoluteFill} />}
        {reviewedPhoto && reviewedPhoto !== editor.photos[0] && (
          <View style={styles.coverAction}>
            <Chip
              role="button"
              label={t('photos.makeCover')}
              onPress={() => editor.movePhoto(reviewedPhoto.id, 0)}
            />
          </View>
        )}
        <PhotoProblem editor={editor} style={styles.problem} />
        {editor.isBusy && (
          <View aria-live="polite" style={[StyleSheet.absoluteFill, styles.centered, styles.scrim]}>
            <ActivityIndicator aria-hidden size="large" color={colors.textOnDark} />
            <AppText weight="medium" color={colors.textOnDark} isCentered>
              {t('camera.processing')}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

function CameraStatus({ camera }) {
  const { t } = useTranslation('itemForm');
  if (camera.status === 'checking') return null;
  const Icon = camera.isBlocked ? CameraOff : Camera;
  return (
    <View style={[StyleSheet.absoluteFill, styles.centered]}>
      <Icon size={40} color={colors.textSecondaryOnDark} />
      <AppText weight="medium" color={colors.textOnDark} isCentered>
        {t(`camera.${camera.status}.title`)}
      </AppText>
      {camera.isBlocked && (
        <Chip
          role="button"
          label={t(`camera.${camera.status}.action`)}
          onPress={camera.recoverAccess}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, alignItems: 'center' },
  square: { flex: 1, aspectRatio: 1, overflow: 'hidden', backgroundColor: colors.charcoal },
  centered: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  scrim: { backgroundColor: colors.backdrop },
  coverAction: { position: 'absolute', top: spacing.sm, right: spacing.md },
  problem: { position: 'absolute', right: spacing.md, bottom: spacing.md, left: spacing.md },
});
