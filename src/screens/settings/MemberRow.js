import Crown from 'lucide-react-native/icons/crown';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRequestErrorToast } from './useRequestErrorToast';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { colors, spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { useApiRequest } from '../../hooks/useApiRequest';

const BADGES = {
  owner: { Icon: Crown, tone: 'brand' },
  staff: { Icon: UserRound, tone: 'neutral' },
  invited: { Icon: Mail, tone: 'warning' },
};

export function MemberRow({ member, onRemoved }) {
  const { t } = useTranslation('settings');
  const ownMember = useSession().session.member;
  const isOwnRow = member.id === ownMember.id;
  const isInvited = member.joinedAt === null;
  const roleName = t(isInvited ? 'team.invited' : `roles.${member.role}`);

  return (
    <View style={styles.row}>
      <IconBadge {...BADGES[isInvited ? 'invited' : member.role]} size={36} />
      <View accessible style={styles.texts}>
        <AppText variant="small" weight="medium">
          {member.email}
        </AppText>
        <AppText variant="small" color={isInvited ? colors.warning : colors.textSecondary}>
          {isOwnRow ? `${roleName} · ${t('team.you')}` : roleName}
        </AppText>
      </View>
      {ownMember.role === 'owner' && !isOwnRow && (
        <RemoveMemberButton member={member} onRemoved={onRemoved} />
      )}
    </View>
  );
}

function RemoveMemberButton({ member, onRemoved }) {
  const { email } = member;
  const { t } = useTranslation('settings');
  const { confirm } = useServices();
  const { memberApiClient } = useSession();
  const { showToast } = useToast();
  const showRequestError = useRequestErrorToast();
  const { sendRequest, isPending } = useApiRequest();

  async function removeMember() {
    await memberApiClient.removeMember(member.id).catch((error) => {
      // A 404 means that the member has left since the list was loaded.
      if (error.status !== 404) throw error;
    });
    onRemoved(member);
    showToast({ message: t('team.removed', { email }) });
  }

  async function handlePress() {
    const isConfirmed = await confirm({
      title: t('team.removeTitle'),
      message: t('team.removeMessage', { email }),
      confirmLabel: t('team.remove'),
      cancelLabel: t('common:actions.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) sendRequest(() => removeMember().catch(showRequestError));
  }

  return (
    <IconButton
      Icon={UserRoundMinus}
      label={t('team.removeLabel', { email })}
      color={colors.brandDark}
      size={20}
      disabled={isPending}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1, marginLeft: spacing.md },
});
