import type { ReactNode } from 'react';

import type { Area } from '@/theme/palettes';

import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

interface SheetTitleProps {
  title: string;
  badge?: { icon: IconName; area: Area };
  accessory?: ReactNode;
}

export function SheetTitle({ title, badge, accessory }: SheetTitleProps) {
  return (
    <Row gap="md">
      {badge && <IconBadge icon={badge.icon} area={badge.area} />}
      <Column grow>
        <Text variant="subtitle" role="heading">
          {title}
        </Text>
      </Column>
      {accessory}
    </Row>
  );
}
