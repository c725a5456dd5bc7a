import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';
import type { Area } from '@/theme/palettes';

import { Overline } from './Overline';
import { ProgressRing } from './ProgressRing';
import { SegmentedRing, type RingSegment } from './SegmentedRing';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** The ring does not grow with the system's text size. */
const MAX_RING_TEXT_SCALE = 1.1;

interface RingSummaryProps {
  area: Area;
  /** From 0 to 1. */
  progress: number;
  /** Divides the ring into colours of their own. */
  segments?: readonly RingSegment[];
  ringTitle: string;
  ringCaption: string;
  overline?: string;
  title: string;
  message: string;
}

/** The header of a card: a day counter in a ring, beside a headline. */
export function RingSummary({ area, overline, segments, ...props }: RingSummaryProps) {
  const isSmallWindow = useIsSmallWindow();
  const ringLabel = (
    <>
      <Text variant="heading" maxFontSizeMultiplier={MAX_RING_TEXT_SCALE}>
        {props.ringTitle}
      </Text>
      <Text variant="caption" tone="textMuted" maxFontSizeMultiplier={MAX_RING_TEXT_SCALE}>
        {props.ringCaption}
      </Text>
    </>
  );
  return (
    <Row gap="lg" accessible>
      {segments ? (
        <SegmentedRing segments={segments} progress={props.progress}>
          {ringLabel}
        </SegmentedRing>
      ) : (
        <ProgressRing progress={props.progress} area={area} size="md">
          {ringLabel}
        </ProgressRing>
      )}
      <Column grow gap="xxs">
        {overline !== undefined && <Overline area={area}>{overline}</Overline>}
        <Text variant={isSmallWindow ? 'heading' : 'subtitle'}>{props.title}</Text>
        <Text variant="label" weight="regular" tone="textMuted">
          {props.message}
        </Text>
      </Column>
    </Row>
  );
}
