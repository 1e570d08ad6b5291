import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { ToolButton } from './ToolButton';
import { spacing } from '../../../constants/theme';

/** The actions on one photo. Reordering uses buttons, which a screen reader can operate. */
export function PhotoActions({ editor, photo, color, onRetake }) {
  const { t } = useTranslation('itemForm');
  const index = editor.photos.indexOf(photo);
  const photoCount = editor.photos.length;

  function moveTo(nextIndex) {
    editor.movePhoto(photo.id, nextIndex);
    AccessibilityInfo.announceForAccessibility(
      t('photos.moved', { position: nextIndex + 1, photoCount }),
    );
  }

  const actions = [
    { name: 'moveLeft', Icon: ArrowLeft, disabled: index === 0, onPress: () => moveTo(index - 1) },
    {
      name: 'moveRight',
      Icon: ArrowRight,
      disabled: index === photoCount - 1,
      onPress: () => moveTo(index + 1),
    },
    {
      name: 'rotate',
      Icon: RotateCwSquare,
      disabled: photo.isMissing,
      onPress: () => editor.rotatePhoto(photo),
    },
    { name: 'retake', Icon: Camera, onPress: () => onRetake(photo.id) },
    { name: 'remove', Icon: Trash, onPress: () => editor.removePhoto(photo.id) },
  ];

  return (
    <View style={styles.row}>
      {actions.map(({ name, Icon, disabled, onPress }) => (
        <ToolButton
          key={name}
          Icon={Icon}
          label={t(`photos.${name}`)}
          color={color}
          isSingleTap={name === 'remove'}
          disabled={editor.isBusy || disabled}
          onPress={onPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.sm },
});
