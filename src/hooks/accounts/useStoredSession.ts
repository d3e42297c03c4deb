import { useEffect, useState } from 'react';
import { useRecoilState } from 'recoil';
import { useServices } from '../../context/ServicesContext';
import {
  readSession,
  writeSession,
} from '../../repositories/sessionRepository';
import { sessionState } from '../../store/session';

/** Restores the last session without the network, so that the app starts offline, and stores each change. */
export function useStoredSession() {
  const { api, auth, crashReporter } = useServices();
  const [session, setSession] = useRecoilState(sessionState);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    readSession(api.serverUrl)
      .then(setSession, crashReporter.recordError)
      .then(() => setIsRestored(true));
    // Queued edits stay in storage, and replay after the next sign-in.
    return auth.subscribeToSessionEnd(() => setSession(undefined));
  }, [api, auth, crashReporter, setSession]);

  useEffect(() => {
    if (isRestored) {
      writeSession(api.serverUrl, session).catch(crashReporter.recordError);
    }
  }, [api, crashReporter, isRestored, session]);

  return { session, isRestored };
}
