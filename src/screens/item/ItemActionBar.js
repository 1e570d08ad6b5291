import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { spacing } from '../../constants/theme';
import { canEdit, canTakeOff } from '../../domain/itemStatus';
import { useShelfActions } from '../../hooks/useShelfActions';

const STATUS_DEBOUNCE_MS = 500;

/** True for a moment after `status` changes. */
function useIsRecentlyChanged(status) {
  const [debouncedStatus, setDebouncedStatus] = useState(status);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedStatus(status), STATUS_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);
  return status !== debouncedStatus;
}

export function ItemActionBar({ item, onEdit, onAddSimilar }) {
  const { t } = useTranslation('item');
  const { takeOffItems, relistItems } = useShelfActions();
  // A colleague's take-off can turn Take Off Shelf into Relist just as the dealer taps it.
  const isRecentlyChanged = useIsRecentlyChanged(item.status);

  if (!canEdit(item)) {
    return <Button Icon={CopyPlus} label={t('actions.addSimilar')} onPress={onAddSimilar} />;
  }

  const { Icon, label, changeItems } = canTakeOff(item)
    ? { Icon: EyeOff, label: t('common:actions.takeOff'), changeItems: takeOffItems }
    : { Icon: Eye, label: t('common:actions.relist'), changeItems: relistItems };

  return (
    <View style={styles.bar}>
      <Button variant="secondary" Icon={Pencil} label={t('actions.edit')} onPress={onEdit} />
      <Button
        Icon={Icon}
        label={label}
        disabled={isRecentlyChanged}
        onPress={() => changeItems([item.id])}
        style={styles.mainButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.md },
  mainButton: { flex: 1 },
});
