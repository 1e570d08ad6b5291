import FilePen from 'lucide-react-native/icons/file-pen';
import { useTranslation } from 'react-i18next';

import { DraftCard } from './DraftCard';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { getItemName } from '../../../domain/itemName';

/** Offers the unfinished item that the app held when it was killed. */
export function ResumeDraft({ values, onResume, onStartNew, onClose }) {
  const { t } = useTranslation('itemForm');
  return (
    <Screen header={<ScreenHeader title={t('common:actions.addItem')} onClose={onClose} />}>
      <EmptyState Icon={FilePen} title={t('resume.title')} message={t('resume.message')}>
        <DraftCard
          coverPhotoId={values.photoIds[0]}
          title={values.brand ? getItemName(values) : t('resume.untitled')}
          summary={t('resume.photoCount', { count: values.photoIds.length })}
        />
        <Button label={t('resume.continue')} onPress={onResume} />
        <Button variant="destructive" label={t('resume.startNew')} onPress={onStartNew} />
      </EmptyState>
    </Screen>
  );
}
