import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gem from 'lucide-react-native/icons/gem';
import Handbag from 'lucide-react-native/icons/handbag';
import Package from 'lucide-react-native/icons/package';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StepHeader } from './StepHeader';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SingleTapPressable } from '../../../components/DoubleTapGuard';
import { Screen } from '../../../components/Screen';
import { CATEGORIES } from '../../../constants/item';
import { colors, radii, spacing } from '../../../constants/theme';
import { useCategoryChange } from '../form/useCategoryChange';

const CATEGORY_ICONS = {
  car: CarFront,
  bag: Handbag,
  jewellery: Gem,
  watch: Watch,
  other: Package,
};

export function CategoryStep({ form, onBack, onNext }) {
  const { t } = useTranslation('itemForm');
  const selectCategory = useCategoryChange(form);

  async function selectAndAdvance(category) {
    if (await selectCategory(category)) onNext();
  }

  return (
    <Screen header={<StepHeader title={t('add.categoryTitle')} step="category" onBack={onBack} />}>
      {CATEGORIES.map((category) => (
        <CategoryCard
          key={category}
          category={category}
          isSelected={category === form.values.category}
          onPress={() => selectAndAdvance(category)}
        />
      ))}
    </Screen>
  );
}

function CategoryCard({ category, isSelected, onPress }) {
  const { t } = useTranslation('itemForm');
  const Icon = CATEGORY_ICONS[category];
  const label = t(`common:category.${category}`);
  const hint = t(`add.categoryHint.${category}`);

  return (
    <SingleTapPressable role="button" aria-label={label} accessibilityHint={hint} onPress={onPress}>
      {({ pressed }) => (
        <Card style={[styles.card, pressed && styles.pressed]}>
          <View style={styles.iconTile}>
            <Icon size={28} color={colors.brand} />
          </View>
          <View style={styles.labels}>
            <AppText variant="subheading">{label}</AppText>
            <AppText variant="small" color={colors.textSecondary}>
              {hint}
            </AppText>
          </View>
          {isSelected ? (
            <Check size={22} color={colors.brandDark} />
          ) : (
            <ChevronRight size={22} color={colors.textMuted} />
          )}
        </Card>
      )}
    </SingleTapPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pressed: { backgroundColor: colors.border },
  iconTile: { padding: 14, borderRadius: radii.md, backgroundColor: colors.brandTint },
  labels: { flex: 1 },
});
