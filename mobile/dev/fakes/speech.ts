import type { Dictation, DictationHandlers, Speech } from '@/services/media/speech';

import { FakePermission } from './permission';

const CHARACTER_INTERVAL_MS = 60;
const SENTENCES_BY_LANGUAGE: Record<string, string> = {
  en: 'Two glasses of water',
  es: 'Dos vasos de agua',
  ko: '물 두 잔',
  ja: '水を2杯',
};

/** Hears one sentence in the requested language, a character at a time, until it is stopped. */
export class FakeSpeech implements Speech {
  readonly permission = new FakePermission();

  isAvailable(): boolean {
    return true;
  }

  startDictation(languageTag: string, handlers: DictationHandlers): Dictation {
    const sentence = SENTENCES_BY_LANGUAGE[languageTag.slice(0, 2)] ?? '';
    let heardLength = 0;
    const timer = setInterval(
      () => handlers.onTranscript(sentence.slice(0, ++heardLength)),
      CHARACTER_INTERVAL_MS,
    );
    return {
      cancel: () => clearInterval(timer),
      finish() {
        clearInterval(timer);
        handlers.onTranscript(sentence);
        handlers.onEnd(null);
      },
    };
  }
}
