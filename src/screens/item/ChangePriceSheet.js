import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { colors, spacing } from '../../constants/theme';
import { useSyncEngine } from '../../context/StockContext';
import { useToast } from '../../context/ToastContext';
import { getItemName } from '../../domain/itemName';
import { canEdit, isOnMarketplace } from '../../domain/itemStatus';
import { adjustPrice } from '../../domain/money';
import { formatPriceInput, parsePrice } from '../../domain/numberInput';
import { isSyncBlocked } from '../../domain/syncSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { useInputFormat } from '../../hooks/useInputFormat';
import { PriceField } from '../itemForm/fields/PriceField';

const REDUCTION_PERCENTS = [3, 5, 10];

export function ChangePriceSheet({ item: currentItem, onClose }) {
  const { t } = useTranslation('item');
  const { formatMoney } = useFormatters();
  const inputFormat = useInputFormat();
  const syncEngine = useSyncEngine();
  const { showToast } = useToast();
  // The item as the sheet opened on it, so that a colleague's later price makes this edit stale.
  const [item] = useState(currentItem);
  const [priceText, setPriceText] = useState(formatPriceInput(item.ownPrice, inputFormat));
  const [saveState, setSaveState] = useState('idle');
  const itemName = getItemName(currentItem);
  const { currency } = inputFormat;
  const { value: ownPrice, error } = parsePrice(priceText, inputFormat);

  async function savePrice() {
    setSaveState('saving');
    try {
      await syncEngine.updateItem(item.id, { ownPrice }, { ownPrice: item.ownPrice });
    } catch {
      setSaveState('failed');
      return;
    }
    onClose();
    const state = syncEngine.getState();
    // A sale during the save is reported by the "Already sold" notice.
    if (state.itemsById.get(item.id)?.status === 'sold') return;
    const isOldPriceVisible = isSyncBlocked(state) && isOnMarketplace(currentItem);
    const messageKey = isOldPriceVisible ? 'common:priceChangedOffline' : 'changePrice.done';
    showToast({ message: t(messageKey, { price: formatMoney(ownPrice, currency) }), Icon: Tag });
  }

  function handleSubmit() {
    if (error) setSaveState('invalid');
    else if (ownPrice === item.ownPrice) onClose();
    else savePrice();
  }

  function renderReductionChip(percent) {
    const reducedPrice = adjustPrice(item.ownPrice, -percent, currency);
    return (
      <Chip
        key={percent}
        label={`−${percent}%`}
        isSelected={ownPrice === reducedPrice && reducedPrice !== item.ownPrice}
        onPress={() => setPriceText(formatPriceInput(reducedPrice, inputFormat))}
      />
    );
  }

  if (!canEdit(currentItem)) {
    return (
      <BottomSheet
        title={t('itemForm:edit.sold.title')}
        onClose={onClose}
        footer={<Button label={t('sync:notice.viewItem')} onPress={onClose} />}
      >
        <Notice
          tone="neutral"
          Icon={BadgeCheck}
          message={t('itemForm:edit.sold.message', { itemName })}
        />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      title={t('changePrice.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('changePrice.save')}
          isLoading={saveState === 'saving'}
          onPress={handleSubmit}
        />
      }
    >
      <AppText weight="bold" numberOfLines={2}>
        {itemName}
      </AppText>
      <View style={styles.reductions}>
        <AppText color={colors.textSecondary} isTabular>
          {t('changePrice.current', { price: formatMoney(item.ownPrice, currency) })}
        </AppText>
        <View role="radiogroup" aria-label={t('changePrice.reductions')} style={styles.chips}>
          {REDUCTION_PERCENTS.map(renderReductionChip)}
        </View>
      </View>
      <PriceField
        value={priceText}
        onChangeText={setPriceText}
        isSubmitted={saveState !== 'idle'}
        savedItem={item}
        selectTextOnFocus
      />
      {saveState === 'failed' && <Notice tone="brand" message={t('common:saveFailed')} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  reductions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chips: { flexDirection: 'row', gap: spacing.sm },
});
