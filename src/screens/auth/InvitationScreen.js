import Boxes from 'lucide-react-native/icons/boxes';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Signature from 'lucide-react-native/icons/signature';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';

import { AccountStatusLayout } from './AccountStatusLayout';
import { DetailList, DetailRow } from './DetailList';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useSession } from '../../context/SessionContext';
import { useApiRequest } from '../../hooks/useApiRequest';
import { useLeaveTeam } from '../../hooks/useSignOut';

export function InvitationScreen() {
  const { t } = useTranslation('auth', { keyPrefix: 'invitation' });
  const { member, business } = useSession().session;

  return (
    <AccountStatusLayout
      Icon={UserRoundPlus}
      tone="brand"
      title={t('title', { name: business.name })}
      message={t('description', { email: member.email })}
      actions={<InvitationActions />}
    >
      <DetailList>
        <DetailRow Icon={Boxes} title={t('sharedStock')} detail={t('sharedStockDetail')} />
        <DetailRow Icon={Signature} title={t('history')} detail={t('historyDetail')} />
        <DetailRow Icon={DoorOpen} title={t('leave')} detail={t('leaveDetail')} />
      </DetailList>
    </AccountStatusLayout>
  );
}

function InvitationActions() {
  const { t } = useTranslation('auth', { keyPrefix: 'invitation' });
  const { session, memberApiClient, setMember } = useSession();
  const { sendRequest, isPending: isJoining, errorMessage: joinErrorMessage } = useApiRequest();
  const {
    leaveTeam,
    isLeaving,
    errorMessage: leaveErrorMessage,
  } = useLeaveTeam({
    title: t('declineTitle'),
    message: t('declineMessage'),
    confirmLabel: t('decline'),
  });
  const errorMessage = joinErrorMessage ?? leaveErrorMessage;

  function joinTeam() {
    sendRequest(async () => setMember(await memberApiClient.joinTeam(session.member.id)));
  }

  return (
    <>
      {errorMessage && <Notice message={errorMessage} />}
      <Button label={t('join')} isLoading={isJoining} disabled={isLeaving} onPress={joinTeam} />
      <Button
        label={t('decline')}
        variant="text"
        isLoading={isLeaving}
        disabled={isJoining}
        onPress={leaveTeam}
      />
    </>
  );
}
