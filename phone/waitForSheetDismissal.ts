const DISMISSAL_DELAY_MS = 150;

/** iOS presents a picker or a modal on the topmost modal, and closes it together with a sheet that is just closing. */
export function waitForSheetDismissal(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, DISMISSAL_DELAY_MS));
}
