import { Picker } from '@react-native-picker/picker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SelectField } from './SelectField';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { FormField, getControlStyle } from '../../../components/FormField';
import { colors, sizes, spacing, typography } from '../../../constants/theme';
import { splitDateString, toMonthString } from '../../../domain/calendar';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';

const EARLIEST_YEAR = 1930;
const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

/** A 'YYYY-MM' month, from two Pickers: the system's date picker has no month mode. */
export function MonthField({ label, value, error, onChange }) {
  const { formatMonth } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function confirmMonth(month) {
    setIsOpen(false);
    onChange(month);
  }

  return (
    <>
      <SelectField
        label={label}
        valueText={value && formatMonth(value)}
        error={error}
        Icon={Calendar}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MonthSheet
          title={label}
          value={value}
          onConfirm={confirmMonth}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function MonthSheet({ title, value, onConfirm, onClose }) {
  const { t } = useTranslation('itemForm');
  const { formatMonthName } = useFormatters();
  const now = useNow();
  const [{ year, month }, setSelection] = useState(splitDateString(value ?? toMonthString(now)));
  const currentYear = new Date(now).getFullYear();
  const years = Array.from(
    { length: currentYear - EARLIEST_YEAR + 1 },
    (_, index) => currentYear - index,
  );
  const confirmSelection = () => onConfirm(toMonthString(new Date(year, month - 1)));

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common:actions.done')} onPress={confirmSelection} />}
    >
      <View style={styles.row}>
        <NumberPicker
          label={t('select.month')}
          numbers={MONTHS}
          value={month}
          formatNumber={formatMonthName}
          onChange={(nextMonth) => setSelection({ year, month: nextMonth })}
        />
        <NumberPicker
          label={t('select.year')}
          numbers={years}
          value={year}
          formatNumber={String}
          onChange={(nextYear) => setSelection({ year: nextYear, month })}
        />
      </View>
    </BottomSheet>
  );
}

function NumberPicker({ label, numbers, value, formatNumber, onChange }) {
  return (
    <FormField label={label} style={styles.column}>
      <View style={[getControlStyle({}), styles.control]}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={(_, index) => onChange(numbers[index])}
          style={[styles.picker, styles.text]}
          itemStyle={styles.text}
        >
          {numbers.map((number) => (
            <Picker.Item key={number} label={formatNumber(number)} value={number} />
          ))}
        </Picker>
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  control: { paddingHorizontal: spacing.xs },
  picker: { flex: 1, minHeight: sizes.touchTarget, borderWidth: 0, backgroundColor: colors.card },
  text: { fontSize: typography.body.fontSize, color: colors.text },
});
