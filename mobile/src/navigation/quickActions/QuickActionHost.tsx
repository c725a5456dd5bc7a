import { NavigationContainerRefContext } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { use, useEffect, useEffectEvent, useState } from 'react';

import { IsAppCoveredContext } from '@/components/lock/AppLock';
import { useOptionalAccount } from '@/hooks/useAccount';
import { useAuth } from '@/hooks/useAuth';
import type { QuickActionName } from '@/services/quickActions/quickActions';
import { useServices } from '@/services/services';

import { useQuickActionItems } from './useQuickActionItems';
import { useRunQuickAction } from './useRunQuickAction';

/** An abandoned request must not run at a later unlock. A sign-in mail is valid for as long. */
const REQUEST_TIMEOUT_MINUTES = 15;

interface QuickActionRequest {
  name: QuickActionName;
  requestedAt: Date;
}

/** Holds the latest request in memory until sign-in, onboarding and the lock are passed. */
export function QuickActionHost() {
  const { clock, quickActions } = useServices();
  const isSignedIn = useAuth((state) => state.status === 'signedIn');
  const isOnboarded = useOptionalAccount((account) => account.profile !== null);
  const isCovered = use(IsAppCoveredContext);
  const [request, setRequest] = useState<QuickActionRequest | null>(null);
  useQuickActionItems();

  useEffect(
    () => quickActions.onRequest((name) => setRequest({ name, requestedAt: clock.getTime() })),
    [clock, quickActions],
  );

  if (!request || !isSignedIn || !isOnboarded || isCovered) return null;
  return <RequestRunner request={request} onConsumed={() => setRequest(null)} />;
}

/** Runs `request` as soon as the navigator is mounted and shows no mission. */
function RequestRunner(props: { request: QuickActionRequest; onConsumed(): void }) {
  const { clock } = useServices();
  const navigation = use(NavigationContainerRefContext);
  const runQuickAction = useRunQuickAction();
  const [routeName, setRouteName] = useState(() => navigation?.getCurrentRoute()?.name);
  const canRun = routeName !== undefined && routeName !== 'Mission';

  useEffect(
    () => navigation?.addListener('state', () => setRouteName(navigation.getCurrentRoute()?.name)),
    [navigation],
  );

  const consumeRequest = useEffectEvent(({ name, requestedAt }: QuickActionRequest) => {
    props.onConsumed();
    const ageMinutes = differenceInMinutes(clock.getTime(), requestedAt);
    if (ageMinutes < REQUEST_TIMEOUT_MINUTES) void runQuickAction(name);
  });
  useEffect(() => {
    if (canRun) consumeRequest(props.request);
  }, [canRun, props.request]);
  return null;
}
