import { zodResolver } from '@hookform/resolvers/zod';
import { subHours } from 'date-fns/subHours';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { LocalDate } from '@/domain/dates';
import { moveToDiaryDate } from '@/domain/diary/diaryDate';
import {
  buildFastFields,
  doFastsOverlap,
  FAST_PLANS,
  FASTING_HOURS,
  type Fast,
  type FastFields,
  type FastPlan,
} from '@/domain/fasting/fasting';
import { useAccountSession } from '@/hooks/useAuth';
import { useDiaryZone } from '@/hooks/useClock';
import { useHasFeature } from '@/hooks/useFeature';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/services/services';

import { useFastingPlan } from './useFasting';

export type FastFormProps =
  | { action: 'start' }
  | { action: 'add'; endDate: LocalDate }
  | { action: 'end' | 'edit'; fast: Fast };

export interface FastFormValues {
  plan: FastPlan;
  startAt: Date;
  endAt: Date | null;
}

function useInitialValues(props: FastFormProps): FastFormValues {
  const { clock } = useAccountSession();
  const plan = useFastingPlan();
  const zone = useDiaryZone();
  const [now] = useState(() => clock.getTime());

  if (props.action === 'start') return { plan, startAt: now, endAt: null };
  if (props.action === 'add') {
    const endAt = moveToDiaryDate(now, props.endDate, zone);
    return { plan, startAt: subHours(endAt, FASTING_HOURS[plan]), endAt };
  }
  const { fast } = props;
  const storedEnd = fast.endAt ? new Date(fast.endAt) : null;
  const endAt = props.action === 'end' ? now : storedEnd;
  return { plan: fast.plan, startAt: new Date(fast.startAt), endAt };
}

/** The form's state and validation. `toFields` turns its values into the record to save. */
export function useFastForm(props: FastFormProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { buildPastTimeSchema } = useFieldSchemas();
  const hasFasting = useHasFeature('fasting');
  const fasts = useRecords('fasts');
  const { timezone, dayStartChanges } = useDiaryZone(
    props.action === 'edit' ? props.fast.timezone : undefined,
  );
  // The id is fixed when the form opens, so a double tap writes one fast.
  const [id] = useState(() => ('fast' in props ? props.fast.id : device.createUuid()));

  function toFields({ plan, startAt, endAt }: FastFormValues): FastFields {
    const times = { startAt: startAt.toISOString(), endAt: endAt && endAt.toISOString() };
    return buildFastFields({ id, plan, timezone, ...times }, dayStartChanges);
  }

  function hasOverlap(values: FastFormValues): boolean {
    const fields = toFields(values);
    // Two active fasts exist only until the next sync, and must not block ending the earlier one.
    const otherFasts = fasts.filter(
      (fast) => fast.id !== id && (props.action !== 'end' || fast.endAt !== null),
    );
    return otherFasts.some((fast) => doFastsOverlap(fast, fields));
  }

  /** After a downgrade, the server rejects a start that moves past the subscription's end. */
  function isStartAllowed({ startAt }: FastFormValues): boolean {
    return hasFasting || !('fast' in props) || startAt <= new Date(props.fast.startAt);
  }

  const schema = z
    .object({
      plan: z.enum(FAST_PLANS),
      startAt: buildPastTimeSchema(),
      endAt: buildPastTimeSchema().nullable(),
    })
    .refine(({ startAt, endAt }) => endAt === null || endAt > startAt, {
      path: ['endAt'],
      message: t('fasting.form.endBeforeStart'),
    })
    .refine(isStartAllowed, { path: ['startAt'], message: t('fasting.form.laterStartLocked') })
    .refine((values) => !hasOverlap(values), {
      path: ['startAt'],
      message: t('errors.fast_overlaps'),
    });

  const form = useForm({ resolver: zodResolver(schema), defaultValues: useInitialValues(props) });
  return { form, timezone, toFields };
}
