import { createContext } from 'react';

/** Where a `Page` sits. The navigator and `SplitView` provide it. */
export interface PageFrame {
  /** A tab or a sidebar destination: a large title and no Back button. */
  isTopLevel: boolean;
  /** The tab bar below already covers the bottom safe area. */
  hasTabBar: boolean;
  /** A pane of a `SplitView`, which shows one offline banner for both. */
  isPane?: boolean;
  /** A `PagedList` calls it with whether it has rows, once loaded. */
  onListLoad?(hasRows: boolean): void;
}

export const PageFrameContext = createContext<PageFrame>({
  isTopLevel: false,
  hasTabBar: false,
});
