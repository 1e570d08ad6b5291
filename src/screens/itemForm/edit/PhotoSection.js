import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { FormField } from '../../../components/FormField';
import { Notice } from '../../../components/Notice';
import { MAX_PHOTO_COUNT } from '../../../constants/item';
import { colors, sizes, spacing } from '../../../constants/theme';
import { FieldAnchor } from '../form/FormScreen';
import { PhotoActions } from '../photos/PhotoActions';
import { PhotoProblem } from '../photos/PhotoProblem';
import { PhotoStrip } from '../photos/PhotoStrip';

/** The photo strip of Edit Item, with the actions on its selected photo. */
export function PhotoSection({ form, editor, onOpenCamera }) {
  const { t } = useTranslation('itemForm');
  const { photos, selectedId } = editor;
  const [coverPhoto] = photos;
  const selectedPhoto =
    photos.find(({ id }) => id === selectedId) ??
    photos.find(({ isMissing }) => isMissing) ??
    coverPhoto;

  function addPhotos() {
    editor.clearSelection();
    onOpenCamera();
  }

  function retakePhoto(photoId) {
    editor.startRetake(photoId);
    onOpenCamera();
  }

  return (
    <FieldAnchor form={form} name="photoIds" style={styles.section}>
      <View style={styles.titleRow}>
        <AppText variant="small" weight="medium" color={colors.charcoalLight}>
          {t('camera.photoCount', { photoCount: photos.length, maxCount: MAX_PHOTO_COUNT })}
        </AppText>
        {selectedPhoto !== coverPhoto && (
          <Chip
            role="button"
            label={t('photos.makeCover')}
            onPress={() => editor.movePhoto(selectedPhoto.id, 0)}
          />
        )}
      </View>
      <FormField error={form.getError('photoIds')}>
        <View style={styles.fullWidth}>
          <PhotoStrip
            photos={photos}
            selectedId={selectedPhoto?.id}
            color={colors.charcoalLight}
            onSelect={editor.selectPhoto}
            onAdd={editor.isFull ? undefined : addPhotos}
          />
          {selectedPhoto && (
            <PhotoActions
              editor={editor}
              photo={selectedPhoto}
              color={colors.charcoalLight}
              onRetake={retakePhoto}
            />
          )}
        </View>
        {selectedPhoto?.isMissing && <Notice message={t('photos.missingHint')} />}
        <PhotoProblem editor={editor} />
      </FormField>
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  // The negative margins extend the section's background to the edges of the screen.
  section: {
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
  titleRow: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  fullWidth: { gap: spacing.sm, marginHorizontal: -spacing.lg },
});
