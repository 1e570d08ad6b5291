import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeletedItemScreen } from './DeletedItemScreen';
import { ItemActionBar } from './ItemActionBar';
import { ItemDetailsCard } from './ItemDetailsCard';
import { ItemHistoryCard } from './ItemHistoryCard';
import { ItemMenuSheet } from './ItemMenuSheet';
import { ItemSummaryCard } from './ItemSummaryCard';
import { PhotoCarousel } from './PhotoCarousel';
import { PhotoUploadCard } from './PhotoUploadCard';
import { useItemDeletion } from './useItemDeletion';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { SyncBanner } from '../../components/notices/SyncBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { colors, spacing } from '../../constants/theme';
import { useStockState } from '../../context/StockContext';
import { canDelete } from '../../domain/itemStatus';

export function ItemDetailScreen({ navigation, route }) {
  const { itemId } = route.params;
  const { t } = useTranslation('item');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { deletedItem, deleteItem } = useItemDeletion(navigation.goBack);
  const item = useStockState((state) => state.itemsById.get(itemId)) ?? deletedItem;

  if (!item) return <DeletedItemScreen onBack={navigation.goBack} />;

  const editItem = () => navigation.navigate('EditItem', { itemId });
  const addSimilarItem = () => navigation.navigate('AddItem', { similarItemId: itemId });

  const menuButton = (
    <IconButton
      Icon={EllipsisVertical}
      label={t('actions.more')}
      color={colors.textOnDark}
      onPress={() => setIsMenuOpen(true)}
      style={styles.menuButton}
    />
  );

  return (
    <Screen
      header={
        <>
          <ScreenHeader title={t('title')} onBack={navigation.goBack} trailing={menuButton} />
          <SyncBanner />
        </>
      }
      footer={<ItemActionBar item={item} onEdit={editItem} onAddSimilar={addSimilarItem} />}
      contentStyle={styles.content}
    >
      <PhotoCarousel
        photos={item.photos}
        onOpen={(photoIndex) => navigation.navigate('PhotoViewer', { itemId, photoIndex })}
      />
      <View style={styles.cards}>
        <PhotoUploadCard item={item} onEdit={editItem} />
        <ItemSummaryCard item={item} />
        <ItemDetailsCard item={item} />
        <ItemHistoryCard item={item} />
        {canDelete(item) && (
          <Button
            variant="text"
            Icon={Trash}
            label={t('actions.delete')}
            onPress={() => deleteItem(item)}
          />
        )}
      </View>
      {isMenuOpen && (
        <ItemMenuSheet
          item={item}
          onAddSimilar={addSimilarItem}
          onDelete={() => deleteItem(item)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginRight: -spacing.md },
  content: { gap: 0, padding: 0 },
  cards: { gap: spacing.md, padding: spacing.lg },
});
