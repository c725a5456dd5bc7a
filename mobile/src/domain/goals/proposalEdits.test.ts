import { GOAL_PROPOSALS } from '@test/goalBuilders';

import type { GoalProposal } from './goals';
import { rebaseProposalEdits } from './proposalEdits';

const [WATER, SLEEP] = GOAL_PROPOSALS.catalog as [GoalProposal, GoalProposal];
const EDITED_WATER = { ...WATER, target: 10 };

test('an edited goal is kept beside a new proposal', () => {
  expect(rebaseProposalEdits([WATER], [EDITED_WATER], GOAL_PROPOSALS)).toEqual([
    EDITED_WATER,
    SLEEP,
  ]);
});

test('a removed goal stays removed', () => {
  expect(rebaseProposalEdits([WATER, SLEEP], [SLEEP], GOAL_PROPOSALS)).toEqual([SLEEP]);
});

test('an untouched goal that is no longer proposed is dropped', () => {
  const proposals = { ...GOAL_PROPOSALS, proposals: [WATER] };

  expect(rebaseProposalEdits([WATER, SLEEP], [EDITED_WATER, SLEEP], proposals)).toEqual([
    EDITED_WATER,
  ]);
});

test('an edited goal that left the catalog is dropped', () => {
  const proposals = { proposals: [SLEEP], catalog: [SLEEP] };

  expect(rebaseProposalEdits([WATER], [EDITED_WATER], proposals)).toEqual([SLEEP]);
});
