import { createContext } from 'react';

/**
 * How the cards of one message are shown:
 * - `full`: with details and actions;
 * - `compact`: as one row that expands on a press;
 * - `provisional`: without actions, because the server has not committed the result.
 */
export type CardMode = 'full' | 'compact' | 'provisional';

export const CardModeContext = createContext<CardMode>('full');
