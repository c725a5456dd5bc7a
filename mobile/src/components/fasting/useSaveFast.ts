import { useTranslation } from 'react-i18next';

import type { FastFields } from '@/domain/fasting/fasting';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';

import type { FastFormProps } from './useFastForm';
import { useFastFormat } from './useFastFormat';
import { useFastingPlan } from './useFasting';

/** Returns a function that stores the form's fast, offers Undo, and resolves to its success. */
export function useSaveFast(props: FastFormProps): (fields: FastFields) => Promise<boolean> {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatResult } = useFastFormat();
  const writes = useWrites();
  const profilePlan = useFastingPlan();

  async function startFast(fields: FastFields): Promise<boolean> {
    if (!(await writes.createWithUndo('fasts', fields, t('fasting.form.started')))) return false;
    if (fields.plan !== profilePlan) await writes.updateProfile({ fastingPlan: fields.plan });
    return true;
  }

  return async (fields) => {
    if (props.action === 'start') return startFast(fields);
    const { endAt } = fields;
    const message = endAt ? formatResult({ ...fields, endAt }) : t('entries.saved');
    if (props.action === 'add') return writes.createWithUndo('fasts', fields, message);
    if (!(await writes.saveEdit('fasts', props.fast, fields))) return false;
    haptics.playSuccess();
    writes.offerUndo(message, () => writes.saveRecord('fasts', props.fast));
    return true;
  };
}
