import { useContext, useEffect, useEffectEvent } from 'react';
import { IsScreenFocusedContext } from '../context/IsScreenFocusedContext';
import { useServices } from '../context/ServicesContext';

/** While `isEnabled`, Android's Back calls `onPress` instead of leaving the screen. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const { interceptBackButton } = useServices();
  const isActive = useContext(IsScreenFocusedContext) && isEnabled;
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () => (isActive ? interceptBackButton?.(() => handlePress()) : undefined),
    [isActive, interceptBackButton],
  );
}
