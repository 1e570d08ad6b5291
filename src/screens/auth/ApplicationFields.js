import Check from 'lucide-react-native/icons/check';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FormField } from '../../components/FormField';
import { TextField } from '../../components/TextField';
import { spacing } from '../../constants/theme';
import {
  MAX_BUSINESS_NAME_LENGTH,
  MAX_REGISTRATION_NO_LENGTH,
  SECTORS,
} from '../../domain/accountInput';
import { toggleValue } from '../../domain/toggleValue';

/** `errors` are the codes of `parseApplication`. `onChange` receives the changed `values` only. */
export function ApplicationFields({ values, errors = {}, onChange }) {
  const { t } = useTranslation('auth');
  const registrationNoRef = useRef(null);

  function getFieldError(field, max) {
    return errors[field] && t(`apply.${field}.${errors[field]}`, { max });
  }

  return (
    <Card style={styles.card}>
      <TextField
        label={t('apply.name.label')}
        placeholder={t('apply.name.placeholder')}
        value={values.name}
        error={getFieldError('name', MAX_BUSINESS_NAME_LENGTH)}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="organizationName"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(name) => onChange({ name })}
        onSubmitEditing={() => registrationNoRef.current.focus()}
      />
      <TextField
        ref={registrationNoRef}
        label={t('apply.registrationNo.label')}
        placeholder={t('apply.registrationNo.placeholder')}
        value={values.registrationNo}
        error={getFieldError('registrationNo', MAX_REGISTRATION_NO_LENGTH)}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={(registrationNo) => onChange({ registrationNo })}
      />
      <FormField label={t('apply.sectors.label')} error={getFieldError('sectors')}>
        <SectorChips sectors={values.sectors} onChange={(sectors) => onChange({ sectors })} />
      </FormField>
    </Card>
  );
}

function SectorChips({ sectors, onChange }) {
  const { t } = useTranslation('auth');
  return (
    <View style={styles.chips}>
      {SECTORS.map((sector) => {
        const isSelected = sectors.includes(sector);
        return (
          <Chip
            key={sector}
            role="checkbox"
            label={t(`sectors.${sector}`)}
            isSelected={isSelected}
            TrailingIcon={isSelected ? Check : undefined}
            onPress={() => onChange(toggleValue(sectors, sector))}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
