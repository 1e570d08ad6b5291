import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CameraBlocked } from './CameraBlocked';
import { CaptureControls, SHUTTER_SIZE } from './CaptureControls';
import { useCamera } from './useCamera';
import { Viewfinder } from './Viewfinder';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { MAX_PHOTO_COUNT } from '../../../constants/item';
import { colors, spacing } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { PhotoActions } from '../photos/PhotoActions';
import { PhotoStrip } from '../photos/PhotoStrip';

/** Takes, picks and reviews the photos of `editor`. `headerProps` go to ScreenHeader. */
export function CameraScreen({ editor, headerProps, doneLabel, onDone }) {
  const { t } = useTranslation('itemForm');
  const camera = useCamera();
  const cameraRef = useRef(null);
  const { photos, selectedId, retakeId } = editor;
  const reviewedPhoto = photos.find(({ id }) => id === selectedId);
  const photoCountLabel = t('camera.photoCount', {
    photoCount: photos.length,
    maxCount: MAX_PHOTO_COUNT,
  });
  useAnnouncement(photos.length > 0 && photoCountLabel);

  function toggleReview(photoId) {
    if (photoId === selectedId) editor.clearSelection();
    else editor.selectPhoto(photoId);
  }

  function getHint() {
    if (retakeId) {
      return t('camera.hint.retake', {
        position: photos.findIndex(({ id }) => id === retakeId) + 1,
      });
    }
    return editor.isFull && !reviewedPhoto
      ? t('camera.hint.full', { maxCount: MAX_PHOTO_COUNT })
      : t('camera.hint.square');
  }

  if (camera.isBlocked && photos.length === 0) {
    return <CameraBlocked camera={camera} editor={editor} headerProps={headerProps} />;
  }

  const photoCountText = (
    <AppText variant="small" weight="medium" color={colors.textOnDark}>
      {photoCountLabel}
    </AppText>
  );

  return (
    <Screen
      isScrollable={false}
      backgroundColor={colors.black}
      header={
        <ScreenHeader {...headerProps} backgroundColor={colors.black} trailing={photoCountText} />
      }
      footer={
        <Button
          label={doneLabel}
          disabled={photos.length === 0 || editor.isBusy}
          onPress={onDone}
        />
      }
      footerStyle={styles.footer}
    >
      <Viewfinder
        camera={camera}
        cameraRef={cameraRef}
        editor={editor}
        reviewedPhoto={reviewedPhoto}
      />
      <View style={styles.panel}>
        <AppText variant="small" color={colors.textSecondaryOnDark} isCentered style={styles.hint}>
          {getHint()}
        </AppText>
        <PhotoStrip
          photos={photos}
          selectedId={selectedId ?? retakeId}
          color={colors.textSecondaryOnDark}
          onSelect={toggleReview}
          onAdd={reviewedPhoto && !editor.isFull ? editor.clearSelection : undefined}
        />
        <View style={styles.controls}>
          {reviewedPhoto ? (
            <PhotoActions editor={editor} photo={reviewedPhoto} onRetake={editor.startRetake} />
          ) : (
            <CaptureControls
              editor={editor}
              isCameraReady={camera.status === 'ready'}
              onCapture={() => editor.takePhoto(cameraRef.current)}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  controls: {
    flexGrow: 1,
    minHeight: SHUTTER_SIZE,
    justifyContent: 'center',
    marginTop: spacing.md,
  },
  footer: { borderTopWidth: 0, backgroundColor: colors.black },
});
