import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

type ComposerAction = 'photo' | 'dictation';

export type ChatParams = { composerAction?: ComposerAction } | undefined;

/** Runs the handler that the route's `composerAction` names, and clears that parameter. */
export function useComposerAction(handlers: Record<ComposerAction, () => void>): void {
  const navigation = useNavigation<NavigationProp<{ Chat: ChatParams }, 'Chat'>>();
  const action = useRoute<RouteProp<{ Chat: ChatParams }>>().params?.composerAction;

  const runAction = useEffectEvent((name: ComposerAction) => {
    navigation.setParams({ composerAction: undefined });
    handlers[name]();
  });
  useEffect(() => {
    if (action) runAction(action);
  }, [action]);
}
