import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import { getItemName } from '../../domain/itemName';
import { canDelete } from '../../domain/itemStatus';

export function ItemMenuSheet({ item, onAddSimilar, onDelete, onClose }) {
  const { t } = useTranslation('item');

  function selectAction(runAction) {
    onClose();
    runAction();
  }

  return (
    <BottomSheet title={getItemName(item)} onClose={onClose}>
      <View style={styles.rows}>
        <ListRow
          Icon={CopyPlus}
          label={t('actions.addSimilar')}
          description={t('actions.addSimilarHint')}
          onPress={() => selectAction(onAddSimilar)}
        />
        {canDelete(item) && (
          <ListRow
            Icon={Trash}
            label={t('actions.delete')}
            description={t('actions.deleteHint')}
            onPress={() => selectAction(onDelete)}
          />
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
});
