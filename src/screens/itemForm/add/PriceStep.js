import { useTranslation } from 'react-i18next';

import { DraftCard } from './DraftCard';
import { StepHeader } from './StepHeader';
import { Card } from '../../../components/Card';
import { getItemName } from '../../../domain/itemName';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatItemSummary } from '../../../i18n/itemSummary';
import { OwnPriceField } from '../fields/OwnPriceField';
import { FormScreen } from '../form/FormScreen';
import { SaveButton } from '../form/SaveButton';

export function PriceStep({ form, onBack, onSave }) {
  const { t } = useTranslation('itemForm');
  const formatters = useFormatters();
  const { fields } = form;
  const summary = formatItemSummary(fields, t, formatters);
  const condition = t(`common:condition.${fields.condition}`);

  return (
    <FormScreen
      header={<StepHeader title={t('add.priceTitle')} step="price" onBack={onBack} />}
      footer={<SaveButton form={form} label={t('add.save')} onPress={onSave} />}
    >
      <DraftCard
        coverPhotoId={fields.photoIds[0]}
        title={getItemName(fields)}
        summary={fields.carDetails ? `${summary} · ${condition}` : summary}
      />
      <Card>
        <OwnPriceField form={form} autoFocus />
      </Card>
    </FormScreen>
  );
}
