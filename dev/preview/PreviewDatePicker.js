import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import { colors, radii, sizes, spacing, typography } from '../../src/constants/theme';

/** The DatePicker service, on the browser's date input. */
export function PreviewDatePicker({ title, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);

  function confirmDate() {
    if (inputRef.current.reportValidity()) onConfirm(inputRef.current.value);
  }

  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('actions.done')} onPress={confirmDate} />}
    >
      <input
        ref={inputRef}
        type="date"
        required
        aria-label={title}
        defaultValue={value}
        min={minimumDate}
        max={maximumDate ?? '9999-12-31'}
        style={inputStyle}
      />
    </BottomSheet>
  );
}

const inputStyle = {
  height: sizes.control,
  paddingInline: spacing.lg,
  border: `1px solid ${colors.fieldBorder}`,
  borderRadius: radii.md,
  color: colors.text,
  font: `${typography.body.fontSize}px Roboto, system-ui, sans-serif`,
};
