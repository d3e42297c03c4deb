import { useContext, useLayoutEffect, useState } from 'react';
import { IsScreenFocusedContext } from '../context/IsScreenFocusedContext';
import { useServices } from '../context/ServicesContext';

// While iOS dismisses one modal, it drops a request to present or dismiss another.
let transitionQueue: Promise<void> = Promise.resolve();

function enqueueTransition(transition: () => Promise<void>): void {
  transitionQueue = transitionQueue.then(transition);
}

/** The `visible` prop of a `Modal`. A modal covers every screen, so it hides when its own loses the focus. */
export function useIsModalVisible(): boolean {
  const { waitForSheetDismissal } = useServices();
  const isScreenFocused = useContext(IsScreenFocusedContext);
  const [isPresented, setIsPresented] = useState(false);

  // A child's effect runs first, so nested modals are dismissed from the top down.
  useLayoutEffect(() => {
    if (waitForSheetDismissal) {
      enqueueTransition(async () => {
        setIsPresented(isScreenFocused);
        if (!isScreenFocused) {
          await waitForSheetDismissal();
        }
      });
    }
  }, [isScreenFocused, waitForSheetDismissal]);

  useLayoutEffect(() => {
    return () => {
      if (waitForSheetDismissal) {
        enqueueTransition(waitForSheetDismissal);
      }
    };
  }, [waitForSheetDismissal]);

  return waitForSheetDismissal ? isPresented : isScreenFocused;
}
