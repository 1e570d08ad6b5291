import { useTranslation } from 'react-i18next';

import { StepHeader } from './StepHeader';
import { Button } from '../../../components/Button';
import { colors } from '../../../constants/theme';
import { DetailsFields } from '../fields/DetailsFields';
import { MoreFields } from '../fields/MoreFields';
import { FormScreen } from '../form/FormScreen';
import { FIELDS_BY_STEP } from '../form/useItemForm';

export function DetailsStep({ form, onBack, onNext }) {
  const { t } = useTranslation('itemForm');
  const title = t(`add.detailsTitle.${form.values.category}`);

  function validateAndAdvance() {
    if (form.validateFields(FIELDS_BY_STEP.details)) onNext();
  }

  return (
    <FormScreen
      backgroundColor={colors.card}
      header={<StepHeader title={title} step="details" onBack={onBack} />}
      footer={<Button label={t('next')} onPress={validateAndAdvance} />}
    >
      <DetailsFields form={form} />
      <MoreFields form={form} />
    </FormScreen>
  );
}
