import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { openMealForm } from '@/components/entries/meal/openMealForm';
import { useAddGlass } from '@/components/entries/useNewEntry';
import { ScannerStep } from '@/components/products/ScannerStep';
import { useConfirmDiscard } from '@/hooks/useDiscardGuard';
import { useTracking } from '@/hooks/useTracking';
import type { QuickActionName } from '@/services/quickActions/quickActions';
import { useServices } from '@/services/services';
import { closeAllSheets, showToast, useOverlays } from '@/stores/overlays';

import { REQUIRED_TOPICS } from './requiredTopics';

/** Any app can open an action's link. Only `water` writes, and its toast offers Undo. */
export function useRunQuickAction(): (name: QuickActionName) => Promise<void> {
  const { t } = useTranslation();
  const { speech } = useServices();
  const navigation = useNavigation();
  const tracking = useTracking();
  const addGlass = useAddGlass();
  const confirmDiscard = useConfirmDiscard();

  /** Resolves to false if the user keeps a form's unsaved input. */
  async function closeOpenForm(): Promise<boolean> {
    if (useOverlays.getState().hasUnsavedInput && !(await confirmDiscard())) return false;
    closeAllSheets();
    return true;
  }

  async function openTrackingScreen(): Promise<void> {
    if (await closeOpenForm()) navigation.navigate('Tracking');
  }

  return async (name) => {
    const topic = REQUIRED_TOPICS[name];
    if (topic && !tracking[topic]) {
      showToast({
        message: t(`quickActions.untracked.${topic}`),
        action: { label: t('tracking.title'), onPress: openTrackingScreen },
      });
    } else if (name === 'dictation' && !speech.isAvailable()) {
      showToast({ message: t('quickActions.noDictation') });
    } else if (name === 'water') {
      await addGlass();
    } else if (await closeOpenForm()) {
      if (name === 'barcode') return openMealForm({ initialStep: <ScannerStep /> });
      const params = { composerAction: name };
      navigation.navigate('Tabs', { screen: 'Chat', params }, { pop: true });
    }
  };
}
