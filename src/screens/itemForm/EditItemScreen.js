import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { EditItemForm } from './edit/EditItemForm';
import { useObsoleteDraftRemoval } from './form/useDraft';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useStockState } from '../../context/StockContext';
import { getItemName } from '../../domain/itemName';
import { canEdit } from '../../domain/itemStatus';

/** Params: `itemId`, and optionally the `refusalId` of a refused update to fill in. */
export function EditItemScreen({ navigation, route }) {
  const { itemId, refusalId } = route.params;
  const item = useStockState((state) => state.itemsById.get(itemId));

  return item && canEdit(item) ? (
    <EditItemForm item={item} refusalId={refusalId} />
  ) : (
    <ItemNotEditable item={item} onBack={() => navigation.goBack()} />
  );
}

function ItemNotEditable({ item, onBack }) {
  const { t } = useTranslation('itemForm');
  const reason = item ? 'sold' : 'deleted';
  useObsoleteDraftRemoval();

  return (
    <Screen header={<ScreenHeader title={t('edit.title')} onBack={onBack} />}>
      <EmptyState
        Icon={item ? BadgeCheck : Trash}
        tone={item ? 'dark' : 'neutral'}
        title={t(`edit.${reason}.title`)}
        message={t(`edit.${reason}.message`, { itemName: item && getItemName(item) })}
      >
        <Button label={t('edit.leave')} onPress={onBack} />
      </EmptyState>
    </Screen>
  );
}
