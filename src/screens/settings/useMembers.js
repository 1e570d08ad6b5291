import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useSession } from '../../context/SessionContext';
import { useApiRequest } from '../../hooks/useApiRequest';

/** Loads the team whenever the screen gains focus. `members` is null until the first success. */
export function useMembers() {
  const { session, memberApiClient, setMember } = useSession();
  const ownId = session.member.id;
  const [members, setMembers] = useState(null);
  const { sendRequest, errorMessage } = useApiRequest();

  const loadMembers = useCallback(() => {
    sendRequest(async () => {
      const loadedMembers = await memberApiClient.listMembers();
      setMembers(loadedMembers);
      // The back office can change a role, and no other response carries it.
      const ownMember = loadedMembers.find((member) => member.id === ownId);
      if (ownMember) setMember(ownMember);
    });
  }, [sendRequest, memberApiClient, setMember, ownId]);

  useFocusEffect(loadMembers);

  return { members, setMembers, loadMembers, errorMessage };
}
