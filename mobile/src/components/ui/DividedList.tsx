import { Children, isValidElement, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { useTheme } from '@/theme/theme';
import { sizes } from '@/theme/tokens';

import { Column } from './Stack';

interface DividedListProps extends ViewProps {
  /** Draws a line above the first row too, which separates it from a header. */
  hasLeadingDivider?: boolean;
  rowStyle?: ViewProps['style'];
  children: ReactNode;
}

/** Rows with a line between each two. */
export function DividedList({ hasLeadingDivider, rowStyle, children, ...props }: DividedListProps) {
  const divider = { borderTopWidth: sizes.border, borderTopColor: useTheme().colors.border };
  return (
    <Column {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Column key={row.key} style={[rowStyle, (index > 0 || hasLeadingDivider) && divider]}>
            {row}
          </Column>
        ))}
    </Column>
  );
}
