import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { colors, radii, spacing } from '../../../constants/theme';
import { FIELDS_BY_STEP } from '../form/useItemForm';

export const STEPS = Object.keys(FIELDS_BY_STEP);

export function StepHeader({ title, step, onBack }) {
  const { t } = useTranslation('itemForm');
  const stepIndex = STEPS.indexOf(step);

  return (
    <ScreenHeader
      title={title}
      onBack={onBack}
      trailing={
        <AppText variant="small" weight="medium" color={colors.textOnDark}>
          {t('add.step', { step: stepIndex + 1, stepCount: STEPS.length })}
        </AppText>
      }
    >
      <View style={styles.track}>
        {STEPS.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.trackOnDark },
  reached: { backgroundColor: colors.textOnDark },
});
