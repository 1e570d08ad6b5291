import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { spacing } from '../../constants/theme';

export function NoStockState() {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  return (
    <EmptyState Icon={Camera} title={t('empty.title')} message={t('empty.message')}>
      <Button
        label={t('common:actions.addItem')}
        Icon={Camera}
        onPress={() => navigation.navigate('AddItem')}
        style={styles.button}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', paddingHorizontal: spacing.xxl },
});
