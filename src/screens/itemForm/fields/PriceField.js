import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NumberField } from './NumberField';
import { AppText } from '../../../components/AppText';
import { MAX_OWN_PRICE } from '../../../constants/item';
import { colors, fontWeights, radii, spacing, typography } from '../../../constants/theme';
import { useSession } from '../../../context/SessionContext';
import { calculateRetailPrice, getCurrencySymbol } from '../../../domain/money';
import { formatPriceInput, INCOMPLETE_INPUT_ERRORS, parsePrice } from '../../../domain/numberInput';
import { useFormatters } from '../../../hooks/useFormatters';
import { useInputFormat } from '../../../hooks/useInputFormat';

const EXAMPLE_PRICE = 123_450;
const MAX_LARGE_TEXT_LENGTH = 9;
const NO_AMOUNT = '–';

/**
 * The own price as typed, with the margin and the retail price that follow from it. An error that
 * more typing could resolve shows only once `isSubmitted`. While the price equals that of
 * `savedItem`, its stored retail price shows, since a new margin reprices nothing. Other props go
 * to TextInput.
 */
export function PriceField({ value, onChangeText, isSubmitted, savedItem, ...inputProps }) {
  const { t } = useTranslation('itemForm');
  const { formatMoney } = useFormatters();
  const inputFormat = useInputFormat();
  const { currency } = inputFormat;
  const { value: ownPrice, error } = parsePrice(value, inputFormat);
  const isIncomplete = INCOMPLETE_INPUT_ERRORS.includes(error) || /^[0.,]+$/.test(value);
  const variant = value.length > MAX_LARGE_TEXT_LENGTH ? 'title' : 'display';

  function getErrorMessage() {
    if (!error || (isIncomplete && !isSubmitted)) return undefined;
    return t(`errors.ownPrice.${error}`, {
      currency,
      zero: formatMoney(0, currency),
      maximum: formatMoney(MAX_OWN_PRICE, currency),
      example: formatPriceInput(EXAMPLE_PRICE, inputFormat),
    });
  }

  return (
    <View style={styles.container}>
      <NumberField
        label={t('price.label', { currency })}
        value={value}
        onChangeText={onChangeText}
        error={getErrorMessage()}
        inputMode="decimal"
        prefix={
          <AppText aria-hidden variant={variant} color={colors.textMuted}>
            {getCurrencySymbol(currency)}
          </AppText>
        }
        inputStyle={[styles.input, { fontSize: typography[variant].fontSize }]}
        {...inputProps}
      />
      <RetailPrice ownPrice={ownPrice} savedItem={savedItem} />
    </View>
  );
}

function RetailPrice({ ownPrice, savedItem }) {
  const { t } = useTranslation('itemForm');
  const { formatMoney } = useFormatters();
  const { currency, marginPct } = useSession().session.business;
  const calculatedPrice = ownPrice && calculateRetailPrice(ownPrice, marginPct);
  const retailPrice =
    savedItem && savedItem.ownPrice === ownPrice ? savedItem.retailPrice : calculatedPrice;

  return (
    <>
      <View accessible style={styles.row}>
        <AppText variant="small" color={colors.textSecondary}>
          {t(retailPrice === calculatedPrice ? 'price.margin' : 'price.savedMargin', { marginPct })}
        </AppText>
        <AppText variant="small" color={colors.textSecondary} isTabular>
          {ownPrice ? `+ ${formatMoney(retailPrice - ownPrice, currency)}` : NO_AMOUNT}
        </AppText>
      </View>
      <View accessible style={[styles.row, styles.panel]}>
        <View>
          <AppText weight="medium" color={colors.textOnDark}>
            {t('price.retail')}
          </AppText>
          <AppText variant="caption" color={colors.textSecondaryOnDark}>
            {t('price.retailHint')}
          </AppText>
        </View>
        <AppText variant="title" color={colors.textOnDark} isTabular>
          {ownPrice ? formatMoney(retailPrice, currency) : NO_AMOUNT}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  input: { minHeight: 64, fontWeight: fontWeights.bold, fontVariant: ['tabular-nums'] },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  panel: { padding: 14, borderRadius: radii.md, backgroundColor: colors.charcoal },
});
