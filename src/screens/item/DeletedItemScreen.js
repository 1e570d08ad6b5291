import PackageX from 'lucide-react-native/icons/package-x';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function DeletedItemScreen({ onBack }) {
  const { t } = useTranslation('item');
  return (
    <Screen header={<ScreenHeader title={t('title')} onBack={onBack} />}>
      <EmptyState Icon={PackageX} title={t('missing.title')} message={t('missing.message')}>
        <Button label={t('missing.goBack')} onPress={() => onBack()} />
      </EmptyState>
    </Screen>
  );
}
