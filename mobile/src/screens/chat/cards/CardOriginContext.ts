import { createContext } from 'react';

import type { Message } from '@/api/types';

/** The stored message that a card belongs to. It is null for a provisional card. */
export const CardOriginContext = createContext<{ message: Message; cardIndex: number } | null>(
  null,
);
