import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { AccountStatusLayout } from './AccountStatusLayout';
import { BusinessStatusActions } from './BusinessStatusActions';
import { DetailList, DetailRow } from './DetailList';
import { colors } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { toDateString } from '../../domain/calendar';
import { useFormatters } from '../../hooks/useFormatters';

export function AwaitingApprovalScreen() {
  const { t } = useTranslation('auth');
  const { formatDate } = useFormatters();
  const { business } = useSession().session;

  return (
    <AccountStatusLayout
      Icon={Hourglass}
      tone="warning"
      title={t('pending.title')}
      message={t('pending.description', { name: business.name })}
      actions={<BusinessStatusActions />}
    >
      <DetailList>
        <DetailRow
          Icon={CircleCheck}
          iconColor={colors.success}
          title={t('pending.received')}
          detail={formatDate(toDateString(business.appliedAt))}
        />
        <DetailRow
          Icon={Hourglass}
          iconColor={colors.warning}
          title={t('pending.check')}
          detail={t('pending.checkDuration')}
        />
        <DetailRow
          Icon={Circle}
          iconColor={colors.textMuted}
          title={t('pending.start')}
          detail={t('pending.startDetail')}
        />
      </DetailList>
    </AccountStatusLayout>
  );
}
