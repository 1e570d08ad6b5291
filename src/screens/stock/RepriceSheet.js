import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatSkippedNames } from './SkippedItemsNotice';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { colors, radii, spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { useSyncEngine } from '../../context/StockContext';
import { useToast } from '../../context/ToastContext';
import { planRepricing } from '../../domain/bulkActions';
import { getMinorUnitCount } from '../../domain/money';
import { extractDirection, parsePercentChange, PRICE_DIRECTIONS } from '../../domain/percentInput';
import { isSyncBlocked } from '../../domain/syncSummary';
import { useFormatters } from '../../hooks/useFormatters';

const PRESET_PERCENTAGES = ['3', '5', '10'];
const INITIAL_INPUT = { direction: 'decrease', text: '5' };

function PercentField({ input, error, currency, onChange }) {
  const { t } = useTranslation('stock');
  const { formatMoney } = useFormatters();
  const unit = formatMoney(getMinorUnitCount(currency), currency);
  return (
    <>
      <View style={styles.chipGroups}>
        <View role="radiogroup" style={styles.chips}>
          {PRICE_DIRECTIONS.map((direction) => (
            <Chip
              key={direction}
              label={t(`reprice.direction.${direction}`)}
              isSelected={direction === input.direction}
              onPress={() => onChange({ ...input, direction })}
            />
          ))}
        </View>
        <View role="radiogroup" style={styles.chips}>
          {PRESET_PERCENTAGES.map((text) => (
            <Chip
              key={text}
              label={`${text}%`}
              isSelected={text === input.text}
              onPress={() => onChange({ ...input, text })}
            />
          ))}
        </View>
      </View>
      <TextField
        label={t(`reprice.percentLabel.${input.direction}`)}
        hint={t('reprice.roundingHint', { unit })}
        error={error && t(`reprice.errors.${error}`)}
        value={input.text}
        onChangeText={(text) => onChange(extractDirection(text, input.direction))}
        inputMode="decimal"
        selectTextOnFocus
      />
    </>
  );
}

function Total({ label, amount, currency, variant }) {
  const { formatMoney } = useFormatters();
  return (
    <View accessible style={styles.total}>
      <AppText variant="small" color={colors.textSecondary}>
        {label}
      </AppText>
      <AppText variant={variant} isTabular>
        {amount > 0 ? formatMoney(amount, currency) : '–'}
      </AppText>
    </View>
  );
}

function PlanSummary({ plan, currency }) {
  const { t } = useTranslation('stock');
  const { oldTotal, newTotal, skippedItems } = plan;
  return (
    <>
      <View style={styles.totals}>
        <Total label={t('reprice.oldTotal')} amount={oldTotal} currency={currency} variant="body" />
        <Total
          label={t('reprice.newTotal')}
          amount={newTotal}
          currency={currency}
          variant="heading"
        />
      </View>
      {skippedItems.length > 0 && (
        <Notice
          message={t('skipped.preview', {
            count: skippedItems.length,
            names: formatSkippedNames(t, skippedItems),
          })}
        />
      )}
    </>
  );
}

/** Changes the own prices of `items` by a percentage, then calls `onFinish(skippedItems)`. */
export function RepriceSheet({ items, onFinish, onClose }) {
  const { t } = useTranslation('stock');
  const { currency } = useSession().session.business;
  const syncEngine = useSyncEngine();
  const { showToast } = useToast();
  const [input, setInput] = useState(INITIAL_INPUT);
  const [saveState, setSaveState] = useState('idle');
  const { percent, error } = parsePercentChange(input);
  const plan = planRepricing(error ? [] : items, percent, currency);
  const count = plan.updates.length;

  async function savePrices() {
    setSaveState('saving');
    try {
      await syncEngine.updateItems(plan.updates);
    } catch {
      // A toast would appear beneath this sheet.
      setSaveState('failed');
      return;
    }
    const isDelayed = isSyncBlocked(syncEngine.getState());
    showToast({
      message: t(isDelayed ? 'common:priceChangedOffline' : 'reprice.saved', { count }),
    });
    onFinish(plan.skippedItems);
  }

  const footer = (
    <>
      {saveState === 'failed' && <Notice tone="brand" message={t('common:saveFailed')} />}
      <Button
        label={t(count > 0 ? 'reprice.confirm' : 'selection.changePrice', { count })}
        disabled={count === 0}
        isLoading={saveState === 'saving'}
        onPress={savePrices}
      />
    </>
  );

  return (
    <BottomSheet title={t('selection.changePrice')} onClose={onClose} footer={footer}>
      <PercentField input={input} error={error} currency={currency} onChange={setInput} />
      <PlanSummary plan={plan} currency={currency} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  chipGroups: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  chips: { flexDirection: 'row', gap: spacing.xs },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  totals: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
});
