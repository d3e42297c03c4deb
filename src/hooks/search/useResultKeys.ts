import { useNavigation } from '@react-navigation/native';
import type { SearchResult } from '@worksprig/core/search';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { KeyPress } from '../../services/desktop';
import { useIsWide } from '../useIsWide';

/**
 * From the search field of a desktop window, the arrow keys select a result, Enter opens it
 * and Escape goes back. Returns the selected result.
 */
export function useResultKeys(
  results: SearchResult[],
  onOpen: (result: SearchResult) => void,
): SearchResult | undefined {
  const { desktop } = useServices();
  const navigation = useNavigation();
  const isEnabled = useIsWide() && desktop !== undefined;
  const [selectedId, setSelectedId] = useState<string>();
  const selectedIndex = Math.max(
    0,
    results.findIndex(result => result.id === selectedId),
  );
  const selectedResult = isEnabled ? results[selectedIndex] : undefined;

  function moveSelection(offset: number) {
    setSelectedId(
      results[(selectedIndex + offset + results.length) % results.length]?.id,
    );
  }

  const handlersByKey: Record<string, (() => void) | undefined> = {
    ArrowDown: () => moveSelection(1),
    ArrowUp: () => moveSelection(-1),
    Enter: () => selectedResult && onOpen(selectedResult),
    Escape: navigation.goBack,
  };

  const handleKeyPress = useEffectEvent(({ key, isTyping }: KeyPress) => {
    const handler =
      isEnabled && isTyping && navigation.isFocused()
        ? handlersByKey[key]
        : undefined;
    handler?.();
    return handler !== undefined;
  });

  useEffect(
    () => desktop?.subscribeToKeys(keyPress => handleKeyPress(keyPress)),
    [desktop],
  );

  return selectedResult;
}
