import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SingleTapPressable } from '../../../components/DoubleTapGuard';
import { Notice } from '../../../components/Notice';
import { getOptionRowStyle, OptionRow } from '../../../components/OptionRow';
import { SearchField } from '../../../components/SearchField';
import { MAX_TEXT_LENGTH } from '../../../constants/item';
import { colors, spacing } from '../../../constants/theme';
import {
  filterOptions,
  removeDuplicateOptions,
  resolveTypedOption,
} from '../../../domain/pickListOptions';

const INITIAL_ROW_COUNT = 16;

/**
 * A search field above `options`, for a tall BottomSheet. `recentOptions` come first, and a value
 * that is not listed can be typed. `optionRole` is 'radio' or 'checkbox'. `onDone` adds a Done
 * button, which first selects a value that is still in the search field. `getLabel` gives the text
 * of an option that is not shown as it is stored.
 */
export function OptionList({
  options,
  recentOptions = [],
  selectedOptions,
  optionRole = 'radio',
  getLabel = String,
  error,
  onSelect,
  onDone,
}) {
  const { t } = useTranslation('itemForm');
  const [query, setQuery] = useState('');
  const typedOptions = selectedOptions.filter((option) => option && !options.includes(option));
  const allOptions = removeDuplicateOptions(
    [...recentOptions, ...typedOptions, ...options],
    getLabel,
  );
  const matches = filterOptions(allOptions, query, getLabel);
  const typedValue = resolveTypedOption(allOptions, query, getLabel);
  const isListed = allOptions.includes(typedValue);
  const isTooLong = [...typedValue].length > MAX_TEXT_LENGTH;
  const isNewValue = typedValue !== '' && !isListed && !isTooLong;
  const isComplete = isListed || (isNewValue && matches.length === 0);

  function selectOption(option) {
    setQuery('');
    onSelect(option);
  }

  function submitQuery() {
    if (isComplete) selectOption(typedValue);
  }

  function finishSelection() {
    if (isTooLong) return;
    if (isComplete && !selectedOptions.includes(typedValue)) onSelect(typedValue);
    onDone();
  }

  function buildSections() {
    if (typedValue !== '' || recentOptions.length === 0) return [{ data: matches }];
    const otherOptions = matches.filter((option) => !recentOptions.includes(option));
    return [
      { title: t('options.recent'), data: recentOptions },
      { title: t('options.others'), data: otherOptions },
    ].filter(({ data }) => data.length > 0);
  }

  function renderOption({ item: option }) {
    return (
      <OptionRow
        role={optionRole}
        label={getLabel(option)}
        isSelected={selectedOptions.includes(option)}
        onPress={() => selectOption(option)}
      />
    );
  }

  const footer = isTooLong ? (
    <Notice tone="brand" message={t('errors.tooLong', { maxLength: MAX_TEXT_LENGTH })} />
  ) : (
    <>
      {matches.length === 0 && (
        <Caption text={t(isNewValue ? 'options.noMatch' : 'options.empty')} />
      )}
      {isNewValue && <NewValueRow value={typedValue} onPress={() => selectOption(typedValue)} />}
    </>
  );

  return (
    <>
      <SearchField
        isOutlined
        label={t('options.search')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={submitQuery}
        autoCapitalize="words"
        autoFocus={allOptions.length === 0}
      />
      {/* The key returns the list to its top for each query. */}
      <SectionList
        key={query}
        sections={buildSections()}
        keyExtractor={(option) => option}
        renderItem={renderOption}
        renderSectionHeader={({ section }) => section.title && <Caption text={section.title} />}
        ListFooterComponent={footer}
        initialNumToRender={INITIAL_ROW_COUNT}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
      />
      {error && <Notice tone="brand" message={error} />}
      {onDone && <Button label={t('common:actions.done')} onPress={finishSelection} />}
    </>
  );
}

function Caption({ text }) {
  return (
    <AppText variant="small" color={colors.textSecondary} style={styles.caption}>
      {text}
    </AppText>
  );
}

function NewValueRow({ value, onPress }) {
  const { t } = useTranslation('itemForm');
  return (
    <View style={styles.newValue}>
      <SingleTapPressable
        role="button"
        onPress={onPress}
        style={({ pressed }) => getOptionRowStyle({ isPressed: pressed })}
      >
        <Plus size={20} color={colors.brandDark} />
        <AppText weight="medium" color={colors.brandDark} style={styles.label}>
          {t('options.use', { text: value })}
        </AppText>
      </SingleTapPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: 14, paddingVertical: spacing.sm },
  label: { flex: 1 },
  newValue: { marginTop: spacing.xs, borderTopWidth: 1, borderTopColor: colors.border },
});
