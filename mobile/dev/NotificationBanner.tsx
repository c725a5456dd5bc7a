import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { shadows, ThemeContext, themes } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import type { Delivery, FakePush } from './fakes/push';

const VISIBLE_DURATION_MS = 6000;

/** Stands in for the system's banner when the fake delivers a notification. */
export function NotificationBanner({ push }: { push: FakePush }) {
  const delivery = useNewDelivery(push);
  if (!delivery) return null;
  const { title, body, hasAlarmActions } = delivery.notification;
  return (
    <ThemeContext value={themes.dark}>
      <Card role="group" aria-label="Notification" style={styles.banner}>
        <ListRow
          icon="bell-ring"
          area="coach"
          title={title}
          subtitle={body}
          onPress={() => push.respondTo(delivery, 'open')}
        />
        {hasAlarmActions && (
          <Row justify="space-evenly">
            {(['done', 'snooze'] as const).map((action) => (
              <Button
                key={action}
                label={push.labels?.actions[action] ?? action}
                variant="text"
                onPress={() => push.respondTo(delivery, action)}
              />
            ))}
          </Row>
        )}
      </Card>
    </ThemeContext>
  );
}

/** Returns the latest delivery, until it is dismissed or has been shown for long enough. */
function useNewDelivery(push: FakePush): Delivery | undefined {
  const [delivery, setDelivery] = useState<Delivery>();
  useEffect(
    () =>
      push.delivered.subscribe((deliveries, previous) =>
        setDelivery(deliveries.length > previous.length ? deliveries.at(-1) : undefined),
      ),
    [push],
  );
  useEffect(() => {
    const timer = setTimeout(() => setDelivery(undefined), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [delivery]);
  return delivery;
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    gap: 0,
    paddingVertical: spacing.xs,
    boxShadow: shadows.floating,
  },
});
