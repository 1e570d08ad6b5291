import { useNavigation } from '@react-navigation/native';
import BadgeDollarSign from 'lucide-react-native/icons/badge-dollar-sign';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { formatItemNames } from './formatItemNames';
import { useSyncEngine } from '../../context/StockContext';
import { useToast } from '../../context/ToastContext';
import { getItemName } from '../../domain/itemName';

const EVENT_ICONS = { sold: BadgeDollarSign, returned: Undo2 };

/** Announces the sales and the returns of each pull, in one toast for each of the two types. */
export function useMarketplaceToasts() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const syncEngine = useSyncEngine();
  const { queueToast } = useToast();

  useEffect(() => {
    function announceItems(type, items) {
      const viewAction = {
        label: t('event.view'),
        onPress: () => navigation.navigate('ItemDetail', { itemId: items[0].id }),
      };
      queueToast({
        message: t(`event.${type}`, { names: formatItemNames(t, items.map(getItemName)) }),
        Icon: EVENT_ICONS[type],
        action: items.length === 1 ? viewAction : undefined,
      });
    }

    return syncEngine.subscribeToMarketplaceEvents((events) => {
      for (const type of Object.keys(EVENT_ICONS)) {
        const items = events.filter((event) => event.type === type).map((event) => event.item);
        if (items.length > 0) announceItems(type, items);
      }
    });
  }, [syncEngine, navigation, queueToast, t]);
}
