import { screen, within } from '@testing-library/react-native';

import type { Account, Schemas } from '@/api/types';
import { buildEmptyDay } from '@/domain/stats/statsDays';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';

import { buildAccount, TODAY } from './builders';
import { pressControl, renderApp } from './renderApp';

/** The week is January 4 to 10. Every period gets the same response, with `stats` in it. */
export function createStatsApi(
  stats: Partial<Schemas['StatsRead']> = {},
  account: Partial<Account> = {},
) {
  const api = new InMemoryApi(buildAccount({ firstWeekday: 1, ...account }));
  const response: Schemas['StatsRead'] = {
    period: 'week',
    startDate: '2027-01-04',
    firstCountedDate: '2027-01-04',
    endDate: TODAY,
    days: [],
    targets: api.account.targets,
    previousAverages: buildEmptyDay(TODAY),
    weightChangeKg: null,
    weightGoal: null,
    insight: null,
    streak: null,
    ...stats,
  };
  api.setRoute('GET /stats', () => response);
  return api;
}

export async function openStats(api: InMemoryApi, period: 'Day' | 'Week' | 'Month' | 'Year') {
  await renderApp(api);
  await pressControl('Stats', 'tab');
  await pressControl(period, 'radio');
}

export const getCard = (title: string) => within(screen.getByLabelText(title));
