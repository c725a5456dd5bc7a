import isDeepEqual from 'fast-deep-equal';
import { memo, type FunctionComponent } from 'react';

/** Skips a render when the props are deeply equal, so a new glass of water redraws one plot. */
export function memoizeByValue<Props extends object>(component: FunctionComponent<Props>) {
  return memo(component, isDeepEqual);
}
