import type { Area } from '@/theme/palettes';
import { getTint } from '@/theme/theme';
import { radius, sizes } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

const ICON_SIZES = { xs: 'sm', sm: 'md', md: 'md', lg: 'xl' } as const;

interface IconBadgeProps {
  icon: IconName;
  area: Area;
  size?: keyof typeof sizes.badge;
}

export function IconBadge({ icon, area, size = 'sm' }: IconBadgeProps) {
  const style = {
    width: sizes.badge[size],
    height: sizes.badge[size],
    borderRadius: radius.pill,
    backgroundColor: getTint(area, 'fill'),
  };
  return (
    <Column align="center" justify="center" style={style}>
      <Icon name={icon} tone={area} size={ICON_SIZES[size]} />
    </Column>
  );
}
