import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CategoryStep } from './CategoryStep';
import { DetailsStep } from './DetailsStep';
import { PriceStep } from './PriceStep';
import { STEPS } from './StepHeader';
import { useSyncEngine } from '../../../context/StockContext';
import { CameraScreen } from '../camera/CameraScreen';
import { FIELDS_BY_STEP, useItemForm } from '../form/useItemForm';
import { useLeaveGuard } from '../form/useLeaveGuard';
import { usePhotoEditor } from '../photos/usePhotoEditor';

/** The draft's own step, unless an earlier one has an error that Save could not show. */
function getCurrentStep({ draft: { step = 'photos' }, errors }) {
  return STEPS.find(
    (name) => name === step || FIELDS_BY_STEP[name].some((field) => field in errors),
  );
}

/** The four steps are one route, so that they share one form and leave the stack together. */
export function AddItemFlow({ draftKey, initialDraft }) {
  const { t } = useTranslation('itemForm');
  const navigation = useNavigation();
  const syncEngine = useSyncEngine();
  const form = useItemForm(draftKey, initialDraft);
  const photoEditor = usePhotoEditor(form);
  const { itemId, pristineValues } = form.draft;
  const step = getCurrentStep(form);
  const previousStep = STEPS[STEPS.indexOf(step) - 1];

  function openStep(nextStep) {
    form.resetValidation();
    form.setDraft((draft) => ({ ...draft, step: nextStep }));
  }

  const openPreviousStep = () => openStep(previousStep);

  useLeaveGuard(form, previousStep && openPreviousStep);

  async function saveItem() {
    const isSaved = await form.submitForm((fields) => syncEngine.createItem(itemId, fields));
    if (isSaved) navigation.replace('ItemDetail', { itemId });
  }

  switch (step) {
    case 'photos':
      return (
        <CameraScreen
          editor={photoEditor}
          headerProps={{ title: t('common:actions.addItem'), onClose: navigation.goBack }}
          doneLabel={t('next')}
          onDone={() => openStep(pristineValues.category ? 'details' : 'category')}
        />
      );
    case 'category':
      return (
        <CategoryStep form={form} onBack={openPreviousStep} onNext={() => openStep('details')} />
      );
    case 'details':
      return <DetailsStep form={form} onBack={openPreviousStep} onNext={() => openStep('price')} />;
    default:
      return <PriceStep form={form} onBack={openPreviousStep} onSave={saveItem} />;
  }
}
