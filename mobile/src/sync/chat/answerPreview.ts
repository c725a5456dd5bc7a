import type { Schemas } from '@/api/types';

import type { ProgressEvent } from './chatRequest';

/** What the model has written so far. None of it is stored yet. */
export interface AnswerPreview {
  cards: Schemas['ProvisionalCard'][];
  text: string;
}

export const EMPTY_PREVIEW: AnswerPreview = { cards: [], text: '' };

export function applyProgressEvent(preview: AnswerPreview, event: ProgressEvent): AnswerPreview {
  switch (event.type) {
    case 'start':
      return EMPTY_PREVIEW;
    case 'card':
      return { ...preview, cards: [...preview.cards, event.card] };
    case 'text':
      return { ...preview, text: preview.text + event.text };
  }
}
