import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';

import { SelectField } from './SelectField';
import { useServices } from '../../../context/ServicesContext';
import { useFormatters } from '../../../hooks/useFormatters';

/** A 'YYYY-MM-DD' date. The picker opens on `initialDate`. Other props go to SelectField. */
export function DateField({
  label,
  value,
  initialDate = value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}) {
  const { DatePicker } = useServices();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <SelectField
        label={label}
        valueText={value && formatDate(value)}
        Icon={Calendar}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DatePicker
          title={label}
          value={initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
