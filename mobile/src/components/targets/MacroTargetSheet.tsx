import { useTranslation } from 'react-i18next';

import { bounds } from '@/api/generated/bounds';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { computeMacroTargets, findMacroCaution } from '@/domain/profile/targets';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';

import { TargetSheet } from './TargetSheet';
import { useConfirmCaution } from './useConfirmCaution';
import { useSaveProfile } from '../profile/ProfileFormSheet';
import type { StepperFormOptions } from '../profile/useStepperForm';

export function MacroTargetSheet({ macro }: { macro: 'protein' | 'fat' }) {
  const { t } = useTranslation();
  const { formatGrams, formatInputNumber } = useFormat();
  const saveProfile = useSaveProfile();
  const confirmCaution = useConfirmCaution();
  const targets = useAccount((account) => account.targets);
  const setting = `${macro}TargetG` as const;
  const currentGrams = targets[`${macro}G`];
  const defaultGrams = computeMacroTargets({ ...targets, [setting]: null })[`${macro}G`];

  /** Null restores the default. */
  async function saveTarget(grams: number | null): Promise<void> {
    const caution = findMacroCaution({ ...targets, [setting]: grams });
    if (await confirmCaution(caution)) await saveProfile({ [setting]: grams });
  }

  const field: StepperFormOptions = {
    rule: {
      ...bounds.ProfilePatch[setting],
      isInteger: true,
      label: t(`targets.${setting}`),
      unit: t('units.g'),
    },
    step: 5,
    startValue: currentGrams,
    initialText: formatInputNumber(currentGrams),
    onSubmit: saveTarget,
  };
  return (
    <TargetSheet field={field}>
      {typeof targets[setting] === 'number' && (
        <Row>
          <Chip
            icon="auto-fix"
            area="profile"
            label={t('targets.useDefault', { grams: formatGrams(defaultGrams) })}
            onPress={() => saveTarget(null)}
          />
        </Row>
      )}
      <Text tone="textMuted">{t('targets.carbsAreTheRest')}</Text>
    </TargetSheet>
  );
}
