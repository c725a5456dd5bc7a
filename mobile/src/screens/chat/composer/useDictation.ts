import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Locale } from '@/api/types';
import { useAccount } from '@/hooks/useAccount';
import { usePermission } from '@/hooks/usePermission';
import type { Dictation } from '@/services/media/speech';
import { useServices } from '@/services/services';
import { showToast } from '@/stores/overlays';

import { useDraftStore } from './draft';

/** The regions that both platforms recognise for each language. The first is the default. */
const SPEECH_REGIONS: Record<Locale, string[]> = {
  en: ['US', 'GB', 'AU', 'CA', 'IN'],
  es: ['MX', 'ES', 'US', 'CO', 'CL'],
  ko: ['KR'],
  ja: ['JP'],
};

function getSpeechLanguageTag({
  locale,
  region,
}: {
  locale: Locale;
  region: string | null;
}): string {
  const regions = SPEECH_REGIONS[locale];
  return `${locale}-${regions.find((candidate) => candidate === region) ?? regions[0]}`;
}

/** Dictates into the draft, after any text that it already has, in the app's language. */
export function useDictation() {
  const { t } = useTranslation();
  const { haptics, speech } = useServices();
  const { status, requestAccess } = usePermission(speech.permission);
  const languageTag = useAccount(getSpeechLanguageTag);
  const draftStore = useDraftStore();
  const dictationRef = useRef<Dictation>(null);
  const [isSupported] = useState(() => speech.isAvailable());
  const [isListening, setIsListening] = useState(false);
  const [wasJustDenied, setWasJustDenied] = useState(false);

  async function startListening(): Promise<void> {
    if (!(await requestAccess())) return setWasJustDenied(true);
    if (dictationRef.current) return;
    const typedText = draftStore.getState().text.trim();
    haptics.playTap();
    setIsListening(true);
    dictationRef.current = speech.startDictation(languageTag, {
      onTranscript: (text) => draftStore.setState({ text: `${typedText} ${text}`.trim() }),
      onEnd(failure) {
        dictationRef.current = null;
        setIsListening(false);
        if (failure) showToast({ message: t(`media.dictationFailures.${failure}`) });
      },
    });
  }

  useFocusEffect(
    useCallback(
      () => () => {
        dictationRef.current?.cancel();
        dictationRef.current = null;
        setIsListening(false);
      },
      [],
    ),
  );

  return {
    isSupported,
    isListening,
    isDenialNoticeVisible: wasJustDenied && status === 'denied',
    dismissDenialNotice: () => setWasJustDenied(false),
    startListening,
    stopListening: () => dictationRef.current?.finish(),
  };
}
