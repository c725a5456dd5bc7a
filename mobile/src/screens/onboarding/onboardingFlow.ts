import { createContext, use, useEffect, useState } from 'react';
import { z } from 'zod';

import { TRACKING_BY_PRESET } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';
import type { GoalProposal } from '@/domain/goals/goals';
import { useAccountSession } from '@/hooks/useAuth';
import { readJson } from '@/services/keyValueStorage';

const PAGE_NAMES = [
  'tracking',
  'sex',
  'birthYear',
  'height',
  'weight',
  'bodyType',
  'activityLevel',
  'preferences',
  'consent',
  'goals',
] as const;

export type PageName = (typeof PAGE_NAMES)[number];
type Answers = Partial<Schemas['ProfileWrite']>;

interface OnboardingDraft {
  pageName: PageName;
  answers: Answers;
  /** Set once the user changes the proposals. */
  editedGoals?: GoalProposal[];
  /** The proposals that `editedGoals` were made from. */
  baseGoals?: GoalProposal[];
}

export interface OnboardingFlow extends OnboardingDraft {
  trackingPreset: Schemas['TrackingPreset'];
  pageCount: number;
  pageIndex: number;
  showNextPage(): void;
  showPreviousPage(): void;
  updateAnswers(changes: Answers): void;
  setEditedGoals(editedGoals: GoalProposal[], baseGoals: GoalProposal[]): void;
  deleteDraft(): Promise<void>;
}

const DRAFT_KEY = 'onboardingDraft';
const EMPTY_DRAFT: OnboardingDraft = { pageName: 'tracking', answers: { preferences: [] } };
const draftSchema = z.object({ pageName: z.enum(PAGE_NAMES), answers: z.object({}) });

/** Returns the pages whose answers `preset` needs. */
function listPageNames(preset: Schemas['TrackingPreset']): PageName[] {
  const { calories, workouts } = TRACKING_BY_PRESET[preset];
  const isAskedByPage: Partial<Record<PageName, boolean>> = {
    sex: calories,
    height: calories,
    weight: calories,
    bodyType: calories,
    activityLevel: workouts,
  };
  return PAGE_NAMES.filter((name) => isAskedByPage[name] ?? true);
}

/** Keeps the page and the answers in the account's storage. Returns null until they are read. */
export function useStoredFlow(): OnboardingFlow | null {
  const { storage } = useAccountSession();
  const [draft, setDraft] = useState<OnboardingDraft | null>(null);

  useEffect(() => {
    void readJson<OnboardingDraft>(storage, DRAFT_KEY, draftSchema).then((stored) =>
      setDraft(stored ?? EMPTY_DRAFT),
    );
  }, [storage]);

  useEffect(() => {
    // A failed write only prevents resuming after a restart, so onboarding continues.
    if (draft) storage.setItem(DRAFT_KEY, JSON.stringify(draft)).catch(() => undefined);
  }, [storage, draft]);

  if (!draft) return null;
  const { trackingPreset = 'everything' } = draft.answers;
  const pageNames = listPageNames(trackingPreset);
  const pageIndex = pageNames.indexOf(draft.pageName);

  function showPage(pageName: PageName | undefined): void {
    if (pageName) setDraft((current) => current && { ...current, pageName });
  }

  return {
    ...draft,
    trackingPreset,
    pageIndex,
    pageCount: pageNames.length,
    showNextPage: () => showPage(pageNames[pageIndex + 1]),
    showPreviousPage: () => showPage(pageNames[pageIndex - 1]),
    updateAnswers: (changes) =>
      setDraft((current) => current && { ...current, answers: { ...current.answers, ...changes } }),
    setEditedGoals: (editedGoals, baseGoals) =>
      setDraft((current) => current && { ...current, editedGoals, baseGoals }),
    deleteDraft: () => storage.removeItem(DRAFT_KEY),
  };
}

export const OnboardingFlowContext = createContext<OnboardingFlow | null>(null);

export function useOnboardingFlow(): OnboardingFlow {
  const flow = use(OnboardingFlowContext);
  if (!flow) throw new Error('useOnboardingFlow requires an OnboardingFlowContext provider.');
  return flow;
}
