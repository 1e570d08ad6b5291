import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { MAX_PHOTO_COUNT } from '../../../constants/item';

export function PhotoProblem({ editor: { problem }, style }) {
  const { t } = useTranslation('itemForm');
  if (!problem) return null;
  return (
    <Notice message={t(`photos.problem.${problem}`, { maxCount: MAX_PHOTO_COUNT })} style={style} />
  );
}
