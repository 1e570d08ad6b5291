import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { PhotoProblem } from '../photos/PhotoProblem';

/** Explains why there is no camera, and offers the remedy and the photo library. */
export function CameraBlocked({ camera, editor, headerProps }) {
  const { t } = useTranslation('itemForm');
  return (
    <Screen header={<ScreenHeader {...headerProps} />}>
      <EmptyState
        Icon={CameraOff}
        title={t(`camera.${camera.status}.title`)}
        message={t(`camera.${camera.status}.message`)}
      >
        <Button label={t(`camera.${camera.status}.action`)} onPress={camera.recoverAccess} />
        <Button
          variant="secondary"
          Icon={Images}
          label={t('camera.chooseFromLibrary')}
          isLoading={editor.isBusy}
          onPress={editor.pickPhotos}
        />
        <PhotoProblem editor={editor} />
      </EmptyState>
    </Screen>
  );
}
