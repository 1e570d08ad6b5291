import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ADD_ITEM_BUTTON_INSET } from './AddItemButton';
import { SyncBanner } from '../../components/notices/SyncBanner';
import { Screen } from '../../components/Screen';
import { spacing } from '../../constants/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';

/** A tab with the sync banner, content that can be pulled to sync, and a `floatingButton`. */
export function RefreshableScreen({ header, floatingButton, children }) {
  const scrollViewRef = useRef(null);
  const refreshControl = usePullToRefresh();
  useScrollToTop(scrollViewRef);

  return (
    <Screen header={header} isScrollable={false}>
      <SyncBanner />
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, floatingButton && styles.buttonInset]}
      >
        {children}
      </ScrollView>
      {floatingButton}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  buttonInset: { paddingBottom: ADD_ITEM_BUTTON_INSET },
});
