import { useTranslation } from 'react-i18next';

import { openEndFastForm } from '@/components/fasting/openFastForm';
import { PlanControl } from '@/components/fasting/PlanControl';
import { useFastProgress } from '@/components/fasting/useFasting';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { UpgradeNotice } from '@/components/upgrade/UpgradePrompts';
import type { Fast, FastPlan } from '@/domain/fasting/fasting';
import { useWrites } from '@/hooks/useWrites';

import { DisplacedFastNotice } from './DisplacedFastNotice';
import { FastTimer } from './FastTimer';
import { FastTimes } from './FastTimes';

/** `isLocked` is true after a downgrade, when the fast can be ended or corrected. */
export function ActiveFast({ fast, isLocked }: { fast: Fast; isLocked: boolean }) {
  const { t } = useTranslation();
  const { saveRecord, updateProfile } = useWrites();

  async function changePlan(plan: FastPlan): Promise<void> {
    if (await saveRecord('fasts', { ...fast, plan })) await updateProfile({ fastingPlan: plan });
  }

  return (
    <>
      <DisplacedFastNotice fast={fast} />
      <OverdueNotice fast={fast} />
      {!isLocked && <PlanControl value={fast.plan} onChange={changePlan} />}
      <FastTimer fast={fast} />
      <FastTimes fast={fast} />
      <Button
        label={t('fasting.actions.end')}
        tone="fasting"
        onPress={() => openEndFastForm(fast)}
      />
      {isLocked && (
        <UpgradeNotice
          area="fasting"
          title={t('fasting.locked.title')}
          message={t('fasting.locked.activeMessage')}
        />
      )}
    </>
  );
}

function OverdueNotice({ fast }: { fast: Fast }) {
  const { t } = useTranslation();
  if (useFastProgress(fast).stage !== 'overdue') return null;
  return (
    <Notice
      icon="clock-alert-outline"
      area="weight"
      title={t('fasting.overdue.title')}
      message={t('fasting.overdue.message')}
    >
      <Button
        label={t('fasting.overdue.action')}
        tone="weight"
        isCompact
        onPress={() => openEndFastForm(fast)}
      />
    </Notice>
  );
}
