import { createContext } from 'react';

/** For a sheet that replaces its content, which would otherwise keep the scroll offset. */
export const ScrollSheetToTopContext = createContext<(() => void) | null>(null);
