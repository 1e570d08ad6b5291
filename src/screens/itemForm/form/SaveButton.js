import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';

/** The form's main button. A failure shows above it, since the keyboard could cover a toast. */
export function SaveButton({ form, label, ...buttonProps }) {
  const { t } = useTranslation('itemForm');
  const isSaving = form.saveStatus === 'saving';
  return (
    <>
      {form.saveStatus === 'failed' && <Notice tone="brand" message={t('common:saveFailed')} />}
      <Button label={isSaving ? t('saving') : label} isLoading={isSaving} {...buttonProps} />
    </>
  );
}
