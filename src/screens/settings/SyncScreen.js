import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { RefusalCard } from './RefusalCard';
import { SectionHeading } from './SectionHeading';
import { SyncStatusCard } from './SyncStatusCard';
import { UnreadableOperationsCard } from './UnreadableOperationsCard';
import { useDiscardRefusals } from './useDiscardRefusals';
import { OperationCard, UploadCard } from './WaitingCards';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../constants/theme';
import { useStockState } from '../../context/StockContext';
import { groupRefusals, groupUploadsByItem } from '../../domain/syncSummary';
import { useManualSync } from '../../hooks/useManualSync';

export function SyncScreen({ navigation }) {
  const { t } = useTranslation('sync');
  const sections = useSections();

  return (
    <Screen
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}
      footer={<SyncNowButton />}
      isScrollable={false}
    >
      <SectionList
        sections={sections}
        keyExtractor={(entry) => entry.clientId ?? entry.itemId}
        ListHeaderComponent={
          <>
            <SyncStatusCard />
            <UnreadableOperationsCard />
          </>
        }
        renderSectionHeader={({ section }) => <SyncSectionHeading section={section} />}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

function useSections() {
  const refusals = useStockState((state) => state.refusals);
  const operations = useStockState((state) => state.operations);
  const uploads = useStockState((state) => state.uploads);

  return [
    {
      key: 'refusals',
      data: groupRefusals(refusals),
      renderItem: ({ item }) => <RefusalCard refusal={item} />,
    },
    {
      key: 'operations',
      data: operations,
      renderItem: ({ item }) => <OperationCard operation={item} />,
    },
    {
      key: 'uploads',
      data: groupUploadsByItem(uploads),
      renderItem: ({ item }) => <UploadCard upload={item} />,
    },
  ].filter((section) => section.data.length > 0);
}

function SyncSectionHeading({ section: { key, data } }) {
  const { t } = useTranslation('sync');
  const discardRefusals = useDiscardRefusals();
  return (
    <SectionHeading title={t(`sections.${key}`)} count={data.length} style={styles.heading}>
      {key === 'refusals' && data.length > 1 && (
        <Button
          label={t('refusal.discardAll')}
          variant="text"
          onPress={() => discardRefusals(data)}
          style={styles.discardAllButton}
        />
      )}
    </SectionHeading>
  );
}

function SyncNowButton() {
  const { t } = useTranslation('sync');
  const { isPending, startSync } = useManualSync();

  return <Button label={t('syncNow')} Icon={RefreshCw} isLoading={isPending} onPress={startSync} />;
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  heading: { marginTop: spacing.xs },
  discardAllButton: { marginRight: -spacing.sm, paddingHorizontal: spacing.sm },
});
