import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFoodActions } from '@/components/entries/meal/foodActions';
import { StepTitle } from '@/components/entries/meal/StepTitle';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/fields/TextField';
import { Notice } from '@/components/ui/Notice';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { parseBarcode } from '@/domain/entries/barcodes';
import { useFormat } from '@/hooks/useFormat';

import { ProductCredit } from './ProductCredit';
import { useBarcodeLookup } from './useBarcodeLookup';
import { Viewfinder } from './Viewfinder';

/** A step of the Meal form that adds a packaged food by its scanned or typed barcode. */
export function ScannerStep() {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const { closeStep, showLabelForm } = useFoodActions();
  const { lookUpBarcode, isPending, failedLookup, clearFailure } = useBarcodeLookup();
  const [digits, setDigits] = useState('');
  const [error, setError] = useState<string>();

  function changeDigits(text: string): void {
    setDigits(text);
    setError(undefined);
  }

  function submitDigits(): void {
    const parsed = parseBarcode(digits);
    if ('barcode' in parsed) lookUpBarcode(parsed.barcode);
    else setError(t(`products.problems.${parsed.problem}`));
  }

  /** A misread frame is ignored, because the next one is usually right. */
  function handleScan(text: string): void {
    const parsed = parseBarcode(text);
    if ('problem' in parsed) return;
    changeDigits(text);
    lookUpBarcode(parsed.barcode);
  }

  return (
    <>
      <StepTitle title={t('products.scan')} onBack={closeStep} />
      {failedLookup ? (
        <Notice
          icon="cloud-off-outline"
          area="weight"
          title={t('products.lookupFailed')}
          message={formatFailure(failedLookup.failure)}
          link={{ label: t('products.scanAgain'), onPress: clearFailure }}
        />
      ) : (
        <Viewfinder onScan={handleScan} />
      )}
      <TextField
        label={t('products.barcode')}
        placeholder={t('products.typeDigits')}
        value={digits}
        error={error}
        inputMode="numeric"
        enterKeyHint="search"
        onChangeText={changeDigits}
        onSubmitEditing={submitDigits}
      />
      <ProductCredit />
      <SheetFooter>
        <Button
          tone="meal"
          label={t('products.lookUp')}
          isLoading={isPending}
          isDisabled={digits.trim() === ''}
          onPress={submitDigits}
        />
        {failedLookup && (
          <Button
            variant="text"
            tone="meal"
            label={t('products.typeLabel')}
            onPress={() => showLabelForm({ barcode: failedLookup.barcode })}
          />
        )}
      </SheetFooter>
    </>
  );
}
