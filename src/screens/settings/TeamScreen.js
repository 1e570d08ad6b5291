import CloudOff from 'lucide-react-native/icons/cloud-off';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddMemberCard } from './AddMemberCard';
import { MemberRow } from './MemberRow';
import { SectionHeading } from './SectionHeading';
import { useMembers } from './useMembers';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { colors, radii, spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { useLeaveTeam } from '../../hooks/useSignOut';

export function TeamScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { members, setMembers, loadMembers, errorMessage } = useMembers();

  return (
    <Screen header={<ScreenHeader title={t('team.title')} onBack={navigation.goBack} />}>
      {members && <Team members={members} setMembers={setMembers} />}
      {!members && !errorMessage && (
        <View accessible role="progressbar" aria-label={t('team.loading')} style={styles.skeletons}>
          <Skeleton style={styles.skeleton} />
          <Skeleton style={styles.skeleton} />
        </View>
      )}
      {!members && errorMessage && (
        <EmptyState
          Icon={CloudOff}
          tone="warning"
          title={t('team.loadFailed')}
          message={errorMessage}
        >
          <Button label={t('common:actions.tryAgain')} onPress={loadMembers} />
        </EmptyState>
      )}
    </Screen>
  );
}

function Team({ members, setMembers }) {
  const { t } = useTranslation('settings');
  const isOwner = useSession().session.member.role === 'owner';
  const ownerCount = members.filter((member) => member.role === 'owner').length;

  const handleAdded = (member) => setMembers((current) => [...current, member]);
  const handleRemoved = (member) =>
    setMembers((current) => current.filter(({ id }) => id !== member.id));

  return (
    <>
      {isOwner && <AddMemberCard members={members} onAdded={handleAdded} />}
      <View>
        <SectionHeading title={t('team.members')} count={members.length} />
        <ListCard>
          {members.map((member) => (
            <MemberRow key={member.id} member={member} onRemoved={handleRemoved} />
          ))}
        </ListCard>
      </View>
      {!isOwner && (
        <AppText variant="small" color={colors.textSecondary}>
          {t('team.staffNote')}
        </AppText>
      )}
      {(!isOwner || ownerCount > 1) && <LeaveTeamButton />}
    </>
  );
}

function LeaveTeamButton() {
  const { t } = useTranslation('settings');
  const { business } = useSession().session;
  const { leaveTeam, isLeaving, errorMessage } = useLeaveTeam({
    title: t('team.leaveTitle', { name: business.name }),
    message: t('team.leaveMessage'),
    confirmLabel: t('team.leaveConfirm'),
  });

  return (
    <>
      {errorMessage && <Notice message={errorMessage} />}
      <Button
        label={t('team.leave')}
        variant="destructive"
        Icon={DoorOpen}
        isLoading={isLeaving}
        onPress={leaveTeam}
      />
    </>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.md },
  skeleton: { height: 200, borderRadius: radii.md },
});
