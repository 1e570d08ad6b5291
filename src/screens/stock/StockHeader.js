import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { listAppliedOptions } from '../../domain/stockFilter';

const MAX_SEARCH_LENGTH = 200;

function HeaderButton({ label, onPress }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.headerButton, pressed && styles.headerButtonPressed]}
    >
      <AppText weight="medium" color={colors.textOnDark}>
        {label}
      </AppText>
    </Pressable>
  );
}

function FilterButton({ appliedCount, onPress }) {
  const { t } = useTranslation('stock');
  return (
    <Pressable
      role="button"
      aria-label={t(appliedCount > 0 ? 'filter.titleWithCount' : 'filter.title', { appliedCount })}
      onPress={onPress}
      style={({ pressed }) => [styles.filterButton, pressed && styles.filterButtonPressed]}
    >
      {appliedCount > 0 ? (
        <View style={styles.badge}>
          <AppText variant="caption" weight="bold" color={colors.textOnDark} isCentered>
            {appliedCount}
          </AppText>
        </View>
      ) : (
        <SlidersHorizontal size={18} color={colors.brandDark} />
      )}
      <AppText variant="small" weight="medium" color={colors.brandDark}>
        {t('filter.title')}
      </AppText>
    </Pressable>
  );
}

function getSelectionTitle(t, selectedCount) {
  return t(selectedCount > 0 ? 'selection.selectedCount' : 'selection.title', { selectedCount });
}

export function StockHeader({ query, selection, onFilterPress }) {
  const { t } = useTranslation('stock');
  const selectAllLabel = t(
    selection.hasAllVisible ? 'selection.deselectAll' : 'selection.selectAll',
  );
  const titleRowProps = selection.isActive
    ? {
        title: getSelectionTitle(t, selection.items.length),
        onClose: selection.endSelection,
        trailing: <HeaderButton label={selectAllLabel} onPress={selection.toggleAll} />,
      }
    : {
        title: t('common:tabs.stock'),
        trailing: <HeaderButton label={t('selection.start')} onPress={selection.startSelection} />,
      };

  return (
    <ScreenHeader {...titleRowProps}>
      <View style={styles.searchRow}>
        <SearchField
          label={t('search')}
          value={query.searchText}
          onChangeText={query.setSearchText}
          maxLength={MAX_SEARCH_LENGTH}
          style={styles.searchField}
        />
        <FilterButton
          appliedCount={listAppliedOptions(query.filter).length}
          onPress={onFilterPress}
        />
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  headerButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
  headerButtonPressed: { backgroundColor: colors.brandDark },
  searchRow: { flexDirection: 'row', gap: spacing.sm },
  searchField: { flex: 1 },
  filterButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.md,
    backgroundColor: colors.brandTint,
  },
  filterButtonPressed: { backgroundColor: colors.brandOnDark },
  badge: { minWidth: 18, padding: 1, borderRadius: radii.pill, backgroundColor: colors.brandDark },
});
