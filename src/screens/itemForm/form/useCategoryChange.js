import { useTranslation } from 'react-i18next';

import { useServices } from '../../../context/ServicesContext';
import { useStockState } from '../../../context/StockContext';
import { changeCategory, listChangedKeys, pickKeys } from '../../../domain/itemChanges';

/**
 * Returns a function that sets the form's category, and asks first if that clears any value.
 * It resolves to false if the dealer declines.
 */
export function useCategoryChange(form) {
  const { t } = useTranslation('itemForm');
  const { confirm } = useServices();
  const pickLists = useStockState((state) => state.pickLists);

  function confirmClearing(category, clearedKeys) {
    const labels = clearedKeys.map((key) => t(`fields.${key}`));
    return confirm({
      title: t('changeCategory.title', { category: t(`common:category.${category}`) }),
      message: t('changeCategory.message', { fields: labels.join(t('common:listSeparator')) }),
      confirmLabel: t('changeCategory.confirm'),
      cancelLabel: t('common:actions.cancel'),
      isDestructive: true,
    });
  }

  return async function selectCategory(category) {
    const nextValues = changeCategory(form.values, category, pickLists);
    const clearedKeys = listChangedKeys({ ...form.values, category }, nextValues);
    if (clearedKeys.length > 0 && !(await confirmClearing(category, clearedKeys))) return false;
    form.setValues({ ...pickKeys(nextValues, clearedKeys), category });
    return true;
  };
}
