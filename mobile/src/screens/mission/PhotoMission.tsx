import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraCapture } from '@/components/camera/CameraCapture';
import { Button } from '@/components/ui/Button';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/services/services';

import { MathMission } from './MathMission';
import { PhraseMission } from './PhraseMission';

const ALTERNATIVES = ['math', 'phrase'] as const;
const ALTERNATIVE_ICONS = {
  math: 'calculator-variant-outline',
  phrase: 'keyboard-outline',
} as const;

export function PhotoMission({ onSuccess }: { onSuccess(): void }) {
  const { t } = useTranslation();
  const { photos } = useServices();
  const [hasCamera, setHasCamera] = useState(true);
  const [alternative, setAlternative] = useState<(typeof ALTERNATIVES)[number] | null>(null);

  function acceptPhoto(uri: string): void {
    void photos.deletePhoto(uri);
    onSuccess();
  }

  if (alternative === 'math') return <MathMission onSuccess={onSuccess} />;
  if (alternative === 'phrase') return <PhraseMission onSuccess={onSuccess} />;
  if (hasCamera) {
    return (
      <>
        <Text tone="textMuted" align="center">
          {t('missions.photo.instruction')}
        </Text>
        <CameraCapture onCapture={acceptPhoto} onUnavailable={() => setHasCamera(false)} />
      </>
    );
  }
  return (
    <>
      <PermissionNotice
        icon="camera-off-outline"
        area="goal"
        title={t('missions.photo.unavailableTitle')}
        message={t('missions.photo.unavailableMessage')}
      />
      {ALTERNATIVES.map((mission) => (
        <Button
          key={mission}
          label={t(`missions.photo.alternatives.${mission}`)}
          icon={ALTERNATIVE_ICONS[mission]}
          variant="outlined"
          tone="goal"
          onPress={() => setAlternative(mission)}
        />
      ))}
    </>
  );
}
