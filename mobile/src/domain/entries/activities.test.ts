import {
  findContainedName,
  localizeActivityName,
  suggestActivities,
  type Activity,
} from './activities';
import contract from '../../../../contract/activity-names.json';

const running: Activity = {
  id: 'running',
  compendiumCode: '12150',
  met: 8,
  speedKmh: 9,
  secondsPerRep: null,
  names: { en: 'Running', es: 'Correr', ko: '달리기', ja: 'ランニング' },
  aliases: ['run'],
};

const walking: Activity = {
  ...running,
  id: 'walking',
  names: { en: 'Walking' },
  aliases: ['walk'],
};

test.each([
  ['wal', [walking]],
  ['Morning walk', [walking, running]],
  ['Quidditch', [running, walking]],
])('the suggestions for %s start with the closest activity', (text, expected) => {
  expect(suggestActivities([running, walking], text)).toEqual(expected);
});

test.each(contract.cases)('$name contains $expected', ({ name, expected }) => {
  expect(findContainedName(name, contract.knownNames)).toBe(expected);
});

test.each([
  ['Running', 'Correr'],
  ['Morning run', 'Morning run'],
])('in Spanish, %s is shown as %s', (name, expected) => {
  expect(localizeActivityName([running], name, 'es')).toBe(expected);
});
