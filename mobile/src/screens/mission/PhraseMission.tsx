import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/fields/TextField';
import { Text } from '@/components/ui/Text';
import { isPhraseMatch } from '@/domain/promises/missions';
import { useServices } from '@/services/services';

const PHRASE_KEYS = ['promise', 'steps', 'begin', 'care', 'day'] as const;

function pickRandomPhraseKey() {
  return PHRASE_KEYS[Math.floor(Math.random() * PHRASE_KEYS.length)] ?? PHRASE_KEYS[0];
}

export function PhraseMission({ onSuccess }: { onSuccess(): void }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [phraseKey] = useState(pickRandomPhraseKey);
  const [typedText, setTypedText] = useState('');
  const [rejectedText, setRejectedText] = useState<string | null>(null);
  const phrase = t(`missions.phrases.${phraseKey}`);

  function submitText(): void {
    if (isPhraseMatch(typedText, phrase)) return onSuccess();
    haptics.playWarning();
    setRejectedText(typedText);
  }

  return (
    <>
      <Card area="goal">
        <Text variant="subtitle" align="center">
          {phrase}
        </Text>
      </Card>
      {/* Uncontrolled, so that a re-render cannot interrupt an IME composition. */}
      <TextField
        label={t('missions.phrase.label')}
        error={typedText === rejectedText ? t('missions.phrase.mismatch') : undefined}
        autoFocus
        autoComplete="off"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setTypedText}
        onSubmitEditing={submitText}
      />
      <Button label={t('missions.submit')} tone="goal" onPress={submitText} />
    </>
  );
}
