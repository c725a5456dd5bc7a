import { buildSyncColumns } from '@test/builders';
import { buildStatsRecords } from '@test/contractRecords';
import { buildGoal } from '@test/goalBuilders';

import { buildOpenWeek, type Goal } from './goals';
import contract from '../../../../contract/goal-weeks.json';

test.each(contract.cases)('$name', (testCase) => {
  const { startDate } = contract;
  const { metric, target } = testCase.goal;
  const goal = buildGoal({ startDate, metric: metric as Goal['metric'], target });

  const week = buildOpenWeek({
    goals: [goal],
    checkIns: testCase.checkIns.map((fields) => ({
      ...buildSyncColumns(),
      goalId: goal.id,
      ...fields,
    })),
    records: buildStatsRecords(testCase.records),
    retentionStart: startDate,
    progress: null,
    today: testCase.today,
  });

  expect({
    isRecapDue: week?.isRecapDue,
    values: week?.goals[0]?.days.map((day) => day.value),
    metDays: week?.goals[0]?.metDays,
  }).toEqual(testCase.expected);
});
