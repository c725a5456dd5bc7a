import { useTranslation } from 'react-i18next';

import { PhotoSource } from '@/components/camera/PhotoSource';
import { StepTitle } from '@/components/entries/meal/StepTitle';
import { ConsentTerms } from '@/components/privacy/ConsentTerms';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useRemainingAiUses } from '@/hooks/useRemainingAiUses';
import { useWrites } from '@/hooks/useWrites';

import { LabelProgress } from './LabelProgress';
import { useLabelReading, type LabelReading } from './useLabelReading';

interface LabelPhotoStepProps {
  onRead(reading: LabelReading): void;
  onTypeInstead(): void;
  onBack(): void;
}

/** Takes a photo of a nutrition label, and has the model read it for one AI use. */
export function LabelPhotoStep({ onRead, onTypeInstead, onBack }: LabelPhotoStepProps) {
  const { t } = useTranslation();
  const { setAiConsent } = useWrites();
  const hasAiConsent = useAccount((account) => account.hasAiConsent);
  const remainingUseCount = useRemainingAiUses();
  const reading = useLabelReading(onRead);
  const typeAction = { label: t('products.typeLabel'), onPress: onTypeInstead };

  function renderContent() {
    if (!hasAiConsent) {
      return (
        <>
          <Text tone="textMuted">{t('products.label.needsConsent')}</Text>
          <ConsentTerms />
          <SheetFooter>
            <Button tone="meal" label={t('consent.agree')} onPress={() => setAiConsent(true)} />
            <Button variant="text" tone="text" {...typeAction} />
          </SheetFooter>
        </>
      );
    }
    if (reading.photoUri) {
      return (
        <LabelProgress
          photoUri={reading.photoUri}
          failure={reading.failure}
          onRetry={reading.retryReading}
          onRetake={reading.discardPhoto}
          onTypeInstead={onTypeInstead}
        />
      );
    }
    if (remainingUseCount === 0) {
      return (
        <EmptyState
          icon="weather-night"
          area="meal"
          title={t('errors.ai_limit_reached')}
          message={t('products.label.limitReached')}
          action={typeAction}
        />
      );
    }
    return (
      <PhotoSource
        area="meal"
        help={t('products.label.aim', { remaining: remainingUseCount })}
        deniedMessage={t('products.label.cameraDenied')}
        onPhoto={reading.readPhoto}
      />
    );
  }

  return (
    <>
      <StepTitle title={t('products.label.read')} onBack={onBack} />
      {renderContent()}
    </>
  );
}
