import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { FAST_PLANS, type FastPlan } from '@/domain/fasting/fasting';

export const PLAN_OPTIONS = FAST_PLANS.map((plan) => ({ value: plan, label: plan }));

export function PlanControl(props: { value: FastPlan; onChange(plan: FastPlan): void }) {
  const { t } = useTranslation();
  return <SegmentedControl label={t('fasting.plan')} options={PLAN_OPTIONS} {...props} />;
}
