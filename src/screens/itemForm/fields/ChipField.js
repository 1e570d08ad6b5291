import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { FormField } from '../../../components/FormField';
import { spacing } from '../../../constants/theme';
import { FieldAnchor } from '../form/FormScreen';

/** The `choices` of the field `name`: checkboxes if its value is a list, otherwise radio buttons. */
export function ChipField({ form, name, choices, onPressChoice }) {
  const { t } = useTranslation('itemForm');
  const label = t(`fields.${name}`);
  const value = form.values[name];
  const isMultiple = Array.isArray(value);
  const isSelected = (choice) => (isMultiple ? value.includes(choice) : value === choice);

  return (
    <FieldAnchor form={form} name={name}>
      <FormField label={label} error={form.getError(name)}>
        <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
          {choices.map((choice) => (
            <Chip
              key={choice}
              role={isMultiple ? 'checkbox' : 'radio'}
              label={t(`common:${name}.${choice}`)}
              isSelected={isSelected(choice)}
              TrailingIcon={isSelected(choice) ? Check : undefined}
              onPress={() => onPressChoice(choice)}
            />
          ))}
        </View>
      </FormField>
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -spacing.xs },
});
