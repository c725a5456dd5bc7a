import { createContext, use, useEffect, useState } from 'react';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import type { GoalProposal } from '@/domain/goals/goals';
import { useAccountSession } from '@/hooks/useAuth';
import { readJson } from '@/services/keyValueStorage';

export const PAGE_NAMES = [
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

interface OnboardingFlow extends OnboardingDraft {
  pageIndex: number;
  showNextPage(): void;
  showPreviousPage(): void;
  updateAnswers(changes: Answers): void;
  setEditedGoals(editedGoals: GoalProposal[], baseGoals: GoalProposal[]): void;
  deleteDraft(): Promise<void>;
}

const DRAFT_KEY = 'onboardingDraft';
const EMPTY_DRAFT: OnboardingDraft = { pageName: 'sex', answers: { preferences: [] } };
const draftSchema = z.object({ pageName: z.enum(PAGE_NAMES), answers: z.object({}) });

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
  const pageIndex = PAGE_NAMES.indexOf(draft.pageName);

  function showPage(pageName: PageName | undefined): void {
    if (pageName) setDraft((current) => current && { ...current, pageName });
  }

  return {
    ...draft,
    pageIndex,
    showNextPage: () => showPage(PAGE_NAMES[pageIndex + 1]),
    showPreviousPage: () => showPage(PAGE_NAMES[pageIndex - 1]),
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
