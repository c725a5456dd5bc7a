import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';

import type { Permission } from '../permission';
import { trackSystemDialog } from '../systemDialog';

type DictationFailure = 'noSpeech' | 'network' | 'unavailable';

export interface DictationHandlers {
  /** Receives the cumulative transcript. */
  onTranscript(text: string): void;
  onEnd(failure: DictationFailure | null): void;
}

export interface Dictation {
  /** Stops recognition; the final transcript and `onEnd` follow. */
  finish(): void;
  /** Aborts recognition. No handler is called afterwards. */
  cancel(): void;
}

export interface Speech {
  permission: Permission;
  isAvailable(): boolean;
  startDictation(languageTag: string, handlers: DictationHandlers): Dictation;
}

const FAILURES_BY_ERROR: Partial<Record<string, DictationFailure>> = {
  network: 'network',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
};

export const nativeSpeech: Speech = {
  permission: {
    getStatus: async () => (await recognizer.getPermissionsAsync()).status,
    requestAccess: async () =>
      (await trackSystemDialog(recognizer.requestPermissionsAsync())).status,
  },

  isAvailable: () => recognizer.isRecognitionAvailable(),

  startDictation(languageTag, handlers) {
    let finalText = '';
    let failure: DictationFailure | null = null;
    const subscriptions = [
      recognizer.addListener('result', ({ results, isFinal }) => {
        const text = `${finalText} ${results[0]?.transcript.trim() ?? ''}`.trim();
        if (isFinal) finalText = text;
        if (text) handlers.onTranscript(text);
      }),
      recognizer.addListener('error', ({ error }) => {
        if (error !== 'aborted') failure = FAILURES_BY_ERROR[error] ?? 'unavailable';
      }),
      recognizer.addListener('end', () => {
        removeListeners();
        handlers.onEnd(failure);
      }),
    ];

    function removeListeners(): void {
      for (const subscription of subscriptions) subscription.remove();
    }

    recognizer.start({ lang: languageTag, interimResults: true });
    return {
      finish: () => recognizer.stop(),
      cancel() {
        removeListeners();
        recognizer.abort();
      },
    };
  },
};
