import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { colors } from '../constants/theme';
import { toDateString, toLocalDate } from '../domain/calendar';

/** The system's date picker, open while it is mounted. Dates are 'YYYY-MM-DD' strings. */
export const DatePicker = Platform.select({ android: AndroidDateDialog, ios: IosDateSheet });

function getNativeProps({ value, minimumDate, maximumDate }) {
  return {
    mode: 'date',
    value: toLocalDate(value),
    minimumDate: minimumDate && toLocalDate(minimumDate),
    maximumDate: maximumDate && toLocalDate(maximumDate),
  };
}

function AndroidDateDialog({ value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getNativeProps({ value, minimumDate, maximumDate }),
      onValueChange: (event, date) => onConfirm(toDateString(date)),
      onDismiss: () => onCancel(),
      onError: () => onCancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

function IosDateSheet({ title, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const { t, i18n } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('actions.done')} onPress={() => onConfirm(selectedDate)} />}
    >
      <DateTimePicker
        {...getNativeProps({ value: selectedDate, minimumDate, maximumDate })}
        display="inline"
        locale={`${i18n.language}-SG`}
        themeVariant="light"
        accentColor={colors.brand}
        onValueChange={(event, date) => setSelectedDate(toDateString(date))}
        style={styles.calendar}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
