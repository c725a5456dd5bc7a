import { buildMeal, buildRecordCard, buildWater } from '@test/builders';

import { getCardState, revertChange } from './cardState';
import { buildManualItem } from '../entries/mealItems';

const buildItem = (name: string, kcal: number) => ({ ...buildManualItem(name), kcal });
const steak = buildItem('Steak', 400);
const potato = buildItem('Potato', 160);
const halfPotato = buildItem('Potato', 80);
const butter = buildItem('Butter', 70);
const salad = buildItem('Salad', 30);

const waterCard = buildRecordCard({
  outcome: 'updated',
  previousValues: { glasses: 2 },
  newValues: { glasses: 3 },
});

function revertItems(before: (typeof steak)[], after: (typeof steak)[], stored: (typeof steak)[]) {
  const card = buildRecordCard({
    outcome: 'updated',
    previousValues: { items: before },
    newValues: { items: after },
  });
  return revertChange(card, buildMeal({ items: stored }));
}

test('a revert keeps a later change of another field', () => {
  const water = buildWater({ glasses: 3, at: '2027-01-10T07:00:00.000Z' });

  expect(revertChange(waterCard, water)).toEqual({ ...water, glasses: 2 });
});

test.each([
  [3, 'updated'],
  [2, 'settled'],
  [5, 'settled'],
])('with %d stored glasses, a change from 2 to 3 is %s', (glasses, expectedState) => {
  expect(getCardState(waterCard, buildWater({ glasses }))).toBe(expectedState);
});

test('a revert keeps an item that was added later', () => {
  const meal = revertItems(
    [steak, potato],
    [steak, halfPotato, butter],
    [steak, halfPotato, butter, salad],
  );

  expect(meal).toMatchObject({ items: [steak, potato, salad], kcal: 590 });
});

test('a revert restores a removed item beside a later one', () => {
  expect(revertItems([steak, potato], [steak], [steak, salad]).items).toEqual([
    steak,
    salad,
    potato,
  ]);
});

test('a revert keeps a later portion of the same item', () => {
  const largePotato = buildItem('Potato', 300);

  expect(revertItems([potato], [halfPotato], [largePotato]).items).toEqual([largePotato]);
});

test('a second revert of a removal adds no second item', () => {
  expect(revertItems([steak, potato], [steak], [steak, potato]).items).toEqual([steak, potato]);
});

test('a card without a change offers nothing to undo', () => {
  expect(getCardState(buildRecordCard({ outcome: 'unchanged' }), buildWater())).toBe('settled');
});
