import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { DateField } from './DateField';
import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { TextField } from '../../../components/TextField';
import { colors, radii, spacing } from '../../../constants/theme';
import { useStockState } from '../../../context/StockContext';
import { toDateString, toLocalDate } from '../../../domain/calendar';
import { getItemName } from '../../../domain/itemName';
import { findItemByReference, indexHeldItemsByReference } from '../../../domain/stockReference';
import { useNow } from '../../../hooks/useNow';
import { FieldAnchor, useFormScroll } from '../form/FormScreen';

const EARLIEST_DATE_ADDED = '2000-01-01';

/** The optional fields, collapsed unless they already hold text or an error. */
export function MoreFields({ form }) {
  const { t } = useTranslation('itemForm');
  const { values, errors } = form;
  const [isOpened, setIsOpened] = useState(Boolean(values.stockReference || values.notes));
  const isExpanded = isOpened || Boolean(errors.stockReference || errors.notes);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const { scrollToView } = useFormScroll();
  const sectionRef = useRef(null);
  const isScrollPendingRef = useRef(false);

  function toggleSection() {
    isScrollPendingRef.current = !isExpanded;
    setIsOpened(!isOpened);
  }

  // The fields open below the edge of the screen, and can be scrolled to only once laid out.
  function handleLayout() {
    if (isScrollPendingRef.current) scrollToView(sectionRef.current);
    isScrollPendingRef.current = false;
  }

  return (
    <View ref={sectionRef} onLayout={handleLayout} style={styles.section}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={toggleSection}
        style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
      >
        <View style={styles.labels}>
          <AppText weight="medium">{t('more.title')}</AppText>
          <AppText variant="small" color={colors.textSecondary}>
            {t('more.summary')}
          </AppText>
        </View>
        <Chevron size={20} color={colors.textMuted} />
      </Pressable>
      {isExpanded && (
        <>
          <DateAddedField form={form} />
          <StockReferenceField form={form} />
          <FieldAnchor form={form} name="notes">
            <TextField
              multiline
              label={t('fields.notes')}
              value={values.notes}
              hint={t('more.privateHint')}
              error={form.getError('notes')}
              onChangeText={(notes) => form.setValues({ notes })}
              inputStyle={styles.notes}
            />
          </FieldAnchor>
        </>
      )}
    </View>
  );
}

function DateAddedField({ form }) {
  const { t } = useTranslation('itemForm');
  const now = useNow();
  const pristineCreatedAt = form.draft.pristineValues.createdAt;

  function setDateAdded(date) {
    const isPristineDate = date === toDateString(pristineCreatedAt ?? now);
    // From the start of the day, days in stock equal the calendar days since.
    const startOfDay = new Date(toLocalDate(date).setHours(0));
    form.setValues({ createdAt: isPristineDate ? pristineCreatedAt : startOfDay.toISOString() });
  }

  return (
    <DateField
      label={t('fields.createdAt')}
      value={toDateString(form.values.createdAt ?? now)}
      minimumDate={EARLIEST_DATE_ADDED}
      maximumDate={toDateString(now)}
      hint={t('more.dateHint')}
      onChange={setDateAdded}
    />
  );
}

function StockReferenceField({ form }) {
  const { t } = useTranslation('itemForm');
  const items = useStockState((state) => state.items);
  const { itemId } = form.draft;
  const itemsByReference = useMemo(() => indexHeldItemsByReference(items, itemId), [items, itemId]);
  const duplicateItem = findItemByReference(itemsByReference, form.values.stockReference);

  return (
    <FieldAnchor form={form} name="stockReference" style={styles.reference}>
      <TextField
        label={t('fields.stockReference')}
        value={form.values.stockReference}
        placeholder={t('more.referencePlaceholder')}
        error={form.getError('stockReference')}
        onChangeText={(stockReference) => form.setValues({ stockReference })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {duplicateItem && (
        <Notice message={t('more.duplicateReference', { itemName: getItemName(duplicateItem) })} />
      )}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: 15,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  pressed: { backgroundColor: colors.border },
  labels: { flex: 1 },
  reference: { gap: spacing.sm },
  notes: { minHeight: 96, textAlignVertical: 'top' },
});
