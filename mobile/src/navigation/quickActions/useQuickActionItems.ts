import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { getTracking } from '@/domain/profile/tracking';
import { useOptionalAccount } from '@/hooks/useAccount';
import { QUICK_ACTION_NAMES } from '@/services/quickActions/quickActions';
import { useServices } from '@/services/services';

import { REQUIRED_TOPICS } from './requiredTopics';

/** Keeps the home-screen menu in the account's language and topics, and empty without an account. */
export function useQuickActionItems(): void {
  const { t } = useTranslation();
  const { crashReporter, quickActions, speech } = useServices();
  const tracking = useOptionalAccount(useShallow(getTracking));

  useEffect(() => {
    const names = QUICK_ACTION_NAMES.filter((name) => {
      if (!tracking) return false;
      return name === 'dictation' ? speech.isAvailable() : tracking[REQUIRED_TOPICS[name]];
    });
    quickActions
      .setItems(names.map((name) => ({ name, title: t(`quickActions.titles.${name}`) })))
      .catch((error) => crashReporter.reportError(error));
  }, [crashReporter, quickActions, speech, t, tracking]);
}
