import { useState } from 'react';
import type { CallOperation } from '../../api/clients';
import { useDataScope } from '../../context/DataScopeProvider';
import { useAction } from '../useAction';
import { useIsOnline } from '../useIsOnline';

/** A switch that moves at once, saves, and moves back if the save fails. */
export function useSavedSwitch(
  savedValue: boolean,
  saveValue: (call: CallOperation, value: boolean) => Promise<unknown>,
) {
  const { call, refreshQueries } = useDataScope();
  const isOnline = useIsOnline();
  const [pendingValue, setPendingValue] = useState<boolean>();
  const change = useAction(async (value: boolean) => {
    setPendingValue(value);
    try {
      await saveValue(call, value);
      await refreshQueries();
    } finally {
      setPendingValue(undefined);
    }
  });
  return {
    isOn: pendingValue ?? savedValue,
    onChange: change.run,
    isDisabled: !isOnline,
  };
}
