import type { DailyPromise } from '@/domain/promises/promises';
import { openSheet } from '@/stores/overlays';

import { PromiseForm } from './form/PromiseForm';
import type { PromiseFormProps } from './form/usePromiseForm';

/** Without `promise`, the form creates one. */
export function openPromiseForm(promise?: DailyPromise): void {
  openSheet(<PromiseForm promise={promise} />);
}

export function openNewPromiseForm(defaults: PromiseFormProps['defaults']): void {
  openSheet(<PromiseForm defaults={defaults} />);
}
