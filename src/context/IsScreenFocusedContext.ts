import { createContext } from 'react';

/** False under a screen that another covers. Its queries then pause and its sheets hide, until it returns. */
export const IsScreenFocusedContext = createContext(true);
