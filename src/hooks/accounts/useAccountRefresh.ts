import { useQuery } from '@tanstack/react-query';
import { getProfile, updateProfile } from '@worksprig/core/accounts';
import { LIMITS } from '@worksprig/core/common';
import { listWorkspaces } from '@worksprig/core/workspaces';
import { useEffect } from 'react';
import { useSetRecoilState } from 'recoil';
import type { CallOperation } from '../../api/clients';
import { useDataScope } from '../../context/DataScopeProvider';
import { sessionState } from '../../store/session';
import { getDeviceTimeZone } from '../../utils/dates';

async function fetchAccount(call: CallOperation) {
  const [profile, { items: workspaces }] = await Promise.all([
    call(getProfile, {}),
    call(listWorkspaces, { limit: LIMITS.pageSize }),
  ]);
  // The app shows times in the device's zone, so the server's "today" must use the same one.
  const timeZone = getDeviceTimeZone();
  const user =
    profile.timeZone === timeZone
      ? profile
      : await call(updateProfile, { timeZone }).catch(() => profile);
  return { user, workspaces };
}

/** Keeps the session's user and workspaces equal to the server's. */
export function useAccountRefresh() {
  const { call } = useDataScope();
  const setSession = useSetRecoilState(sessionState);
  const query = useQuery({
    queryKey: ['account'],
    queryFn: () => fetchAccount(call),
  });

  useEffect(() => {
    if (query.data) {
      setSession(session => session && { ...session, ...query.data });
    }
  }, [query.data, setSession]);

  return query;
}
