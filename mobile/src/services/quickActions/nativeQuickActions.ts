import * as ExpoQuickActions from 'expo-quick-actions';
import { AppState, Linking, Platform } from 'react-native';

import { QUICK_ACTION_NAMES, type QuickActionName, type QuickActions } from './quickActions';
import { takeLaunchLink } from '../../../modules/launch-link';

const LINK_PATTERN = /^haru:\/\/add\/(\w+)\/?(?:[?#]|$)/;

const IOS_ICONS: Record<QuickActionName, string> = {
  water: 'symbol:drop',
  photo: 'symbol:camera',
  barcode: 'symbol:barcode.viewfinder',
  dictation: 'symbol:mic',
};

/** The Android names are the keys of `androidIcons` in app.json. */
function getIcon(name: QuickActionName): string {
  return Platform.OS === 'ios' ? IOS_ICONS[name] : `quick_action_${name}`;
}

function parseLink(link: string | null): QuickActionName | undefined {
  const linkName = link?.toLowerCase().match(LINK_PATTERN)?.[1];
  return QUICK_ACTION_NAMES.find((name) => name === linkName);
}

/** An item's id is its deep link. Events only trigger `takeLaunchLink`, so none is handled twice. */
export const nativeQuickActions: QuickActions = {
  setItems: (items) =>
    ExpoQuickActions.setItems(
      items.map(({ name, title }) => ({ id: `haru://add/${name}`, title, icon: getIcon(name) })),
    ),

  onRequest(listener) {
    async function reportPendingLink(): Promise<void> {
      const name = parseLink(await takeLaunchLink());
      if (name) listener(name);
    }

    const subscriptions = [
      ExpoQuickActions.addListener(reportPendingLink),
      Linking.addEventListener('url', reportPendingLink),
      // Android emits neither event for an intent that creates an activity in a running process.
      AppState.addEventListener('change', reportPendingLink),
    ];
    void reportPendingLink();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
