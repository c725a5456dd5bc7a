import type { ComponentType } from 'react';

import { useAccount } from '@/hooks/useAccount';

import { ActivityLevelPage, BodyTypePage, PreferencesPage, SexPage } from './ChoicePages';
import { ConsentPage } from './ConsentPage';
import { FirstGoalsPage } from './FirstGoalsPage';
import { BirthYearPage, HeightPage, WeightPage } from './NumberPages';
import { OnboardingFlowContext, useStoredFlow, type PageName } from './onboardingFlow';
import { TrackingPage } from './TrackingPage';

const PAGES: Record<PageName, ComponentType> = {
  tracking: TrackingPage,
  sex: SexPage,
  birthYear: BirthYearPage,
  height: HeightPage,
  weight: WeightPage,
  bodyType: BodyTypePage,
  activityLevel: ActivityLevelPage,
  preferences: PreferencesPage,
  consent: ConsentPage,
  goals: FirstGoalsPage,
};

export function OnboardingScreen() {
  const flow = useStoredFlow();
  const units = useAccount((account) => account.units);
  if (!flow) return null;
  const Page = PAGES[flow.pageName];
  return (
    <OnboardingFlowContext value={flow}>
      {/* A unit switch remounts the page, which refills its fields from the metric answers. */}
      <Page key={units} />
    </OnboardingFlowContext>
  );
}
