import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoSection } from './PhotoSection';
import { useEditForm } from './useEditForm';
import { Notice } from '../../../components/Notice';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { CATEGORIES } from '../../../constants/item';
import { colors } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useInputFormat } from '../../../hooks/useInputFormat';
import { CameraScreen } from '../camera/CameraScreen';
import { ChipField } from '../fields/ChipField';
import { DetailsFields } from '../fields/DetailsFields';
import { MoreFields } from '../fields/MoreFields';
import { OwnPriceField } from '../fields/OwnPriceField';
import { FormScreen } from '../form/FormScreen';
import { SaveButton } from '../form/SaveButton';
import { useCategoryChange } from '../form/useCategoryChange';
import { useLeaveGuard } from '../form/useLeaveGuard';
import { usePhotoEditor } from '../photos/usePhotoEditor';

export function EditItemForm({ item, refusalId }) {
  const { t } = useTranslation('itemForm');
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { currency } = useInputFormat();
  const { form, isRestored, saveChanges } = useEditForm(item, refusalId);
  const photoEditor = usePhotoEditor(form, item.photos);
  const selectCategory = useCategoryChange(form);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const isPriceEdited = form.fields.ownPrice !== item.ownPrice;

  function closeCamera() {
    photoEditor.clearSelection();
    setIsCameraOpen(false);
  }

  useLeaveGuard(form, isCameraOpen ? closeCamera : undefined);

  if (isCameraOpen) {
    return (
      <CameraScreen
        editor={photoEditor}
        headerProps={{ title: t('fields.photoIds'), onBack: closeCamera }}
        doneLabel={t('common:actions.done')}
        onDone={closeCamera}
      />
    );
  }

  return (
    <FormScreen
      backgroundColor={colors.card}
      header={<ScreenHeader title={t('edit.title')} onBack={navigation.goBack} />}
      footer={
        <SaveButton
          form={form}
          label={t('edit.save')}
          disabled={photoEditor.isBusy}
          onPress={saveChanges}
        />
      }
    >
      <PhotoSection form={form} editor={photoEditor} onOpenCamera={() => setIsCameraOpen(true)} />
      {(refusalId || isRestored) && (
        <Notice tone="info" Icon={Info} message={t(refusalId ? 'edit.review' : 'edit.restored')} />
      )}
      <ChipField form={form} name="category" choices={CATEGORIES} onPressChoice={selectCategory} />
      <DetailsFields form={form} />
      <OwnPriceField
        form={form}
        savedItem={item}
        hint={isPriceEdited && t('price.current', { price: formatMoney(item.ownPrice, currency) })}
      />
      <MoreFields form={form} />
    </FormScreen>
  );
}
