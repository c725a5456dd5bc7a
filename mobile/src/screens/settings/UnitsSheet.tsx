import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { PickerField } from '@/components/ui/fields/PickerField';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useWrites } from '@/hooks/useWrites';
import { closeSheet } from '@/stores/overlays';

const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export function UnitsSheet() {
  const { t } = useTranslation();
  const { updateAccount } = useWrites();
  const selectedUnits = useAccount((account) => account.units);
  return (
    <>
      <SheetTitle title={t('profile.fields.units')} />
      <PickerField
        label={t('settings.unitSystem')}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`profile.units.${value}`) }))}
        value={selectedUnits}
        onChange={(units) => updateAccount({ units })}
      />
      <Text tone="textMuted">{t(`settings.unitExamples.${selectedUnits}`)}</Text>
      <Button label={t('common.done')} tone="profile" onPress={closeSheet} />
    </>
  );
}
