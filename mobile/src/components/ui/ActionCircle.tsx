import { getTint, useToneColor } from '@/theme/theme';
import { radius, sizes } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

const SHAPE = { width: sizes.badge.sm, height: sizes.badge.sm, borderRadius: radius.pill };

/** The mark at the end of a food's row. The control around it has the role and the state. */
export function ActionCircle({ icon, isFilled }: { icon: IconName; isFilled?: boolean }) {
  const filledColor = useToneColor('meal');
  const backgroundColor = isFilled ? filledColor : getTint('meal', 'fill');
  return (
    <Column align="center" justify="center" style={[SHAPE, { backgroundColor }]}>
      <Icon name={icon} tone={isFilled ? 'onAccent' : 'meal'} />
    </Column>
  );
}
