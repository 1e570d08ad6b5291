import { useNavigation } from '@react-navigation/native';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { formatItemNames } from './formatItemNames';
import { NoticeCard } from './NoticeCard';
import { useMarketplaceToasts } from './useMarketplaceToasts';
import { useStockState, useSyncEngine } from '../../context/StockContext';
import { useSaveErrorToast } from '../../hooks/useSaveErrorToast';

/** Announces sales, returns and refused changes. Mount it once, after the navigator. */
export function StockNotices() {
  useMarketplaceToasts();
  const refusals = useStockState((state) => state.refusals);
  const newRefusals = refusals.filter((refusal) => !refusal.isAnnounced);
  const soldRefusals = newRefusals.filter((refusal) => refusal.reason === 'sold');

  if (soldRefusals.length > 0) return <AlreadySoldNotice refusals={soldRefusals} />;
  if (newRefusals.length > 0) return <RefusedChangeNotice refusals={newRefusals} />;
  return null;
}

function AlreadySoldNotice({ refusals }) {
  const { t } = useTranslation('sync');
  const { itemIds, subject, dismissNotice, openScreen } = useRefusalNotice(refusals);
  const action =
    itemIds.length === 1
      ? {
          label: t('notice.viewItem'),
          onPress: () => openScreen('ItemDetail', { itemId: itemIds[0] }),
        }
      : { label: t('notice.openSync'), onPress: () => openScreen('Sync') };

  return (
    <NoticeCard
      Icon={OctagonAlert}
      tone="brand"
      title={t('notice.alreadySold')}
      subject={subject}
      message={t('notice.alreadySoldMessage', { count: itemIds.length })}
      action={action}
      onDismiss={dismissNotice}
    />
  );
}

function RefusedChangeNotice({ refusals }) {
  const { t } = useTranslation('sync');
  const { subject, dismissNotice, openScreen } = useRefusalNotice(refusals);
  return (
    <NoticeCard
      Icon={TriangleAlert}
      tone="warning"
      title={t('notice.refused', { count: refusals.length })}
      subject={subject}
      message={t(refusals.length === 1 ? `refusal.${refusals[0].reason}` : 'notice.refusedMessage')}
      action={{ label: t('notice.openSync'), onPress: () => openScreen('Sync') }}
      onDismiss={dismissNotice}
    />
  );
}

function useRefusalNotice(refusals) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syncEngine = useSyncEngine();
  const showSaveError = useSaveErrorToast();
  const namesByItemId = new Map(
    refusals.map(({ operation, itemName }) => [operation.itemId, itemName]),
  );

  function dismissNotice() {
    const clientIds = refusals.map((refusal) => refusal.clientId);
    syncEngine.markRefusalsAnnounced(clientIds).catch(showSaveError);
  }

  function openScreen(name, params) {
    dismissNotice();
    navigation.navigate(name, params);
  }

  return {
    itemIds: [...namesByItemId.keys()],
    subject: formatItemNames(t, [...namesByItemId.values()]),
    dismissNotice,
    openScreen,
  };
}
