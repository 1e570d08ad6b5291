import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/useFormatters';

/** Says what `operation` does, such as "Relist" or "Edit price, photos". */
export function useOperationDescription({ type, fields }) {
  const { t } = useTranslation('sync');
  const { formatMoney } = useFormatters();
  const { currency } = useSession().session.business;

  if (type !== 'updateItem') return t(`operation.${type}`);

  const fieldKeys = Object.keys(fields);
  if (fieldKeys.length === 1 && fieldKeys[0] === 'ownPrice') {
    return t('operation.changePrice', { price: formatMoney(fields.ownPrice, currency) });
  }
  const fieldNames = fieldKeys.map((fieldKey) => t(`fields.${fieldKey}`));
  return t('operation.updateItem', { fields: fieldNames.join(t('common:listSeparator')) });
}
