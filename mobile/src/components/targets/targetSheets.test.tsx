import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { openTargets } from '@test/openSettings';
import { fillField, pressControl } from '@test/renderApp';

async function saveTarget(label: string, text: string, api?: InMemoryApi) {
  const app = await openTargets(api);
  await pressControl(new RegExp(label));
  await fillField(label, text);
  await pressControl('Save');
  return app;
}

test('a target of 800 kcal is not saved before its caution is accepted', async () => {
  const { api } = await saveTarget('Calorie target', '800');

  expect(screen.getByText('This target is very low')).toBeOnTheScreen();
  expect(api.account.targets.calorieTarget).not.toBe(800);
});

test('accepting the caution saves the target', async () => {
  const { api } = await saveTarget('Calorie target', '800');

  await pressControl('Save anyway');

  expect(api.account.targets.calorieTarget).toBe(800);
});

test('a glass size keeps its half ounce', async () => {
  await saveTarget('Glass size', '12.5', new InMemoryApi(buildAccount({ units: 'imperial' })));

  expect(screen.getByText(/^12\.5\sfl\soz$/)).toBeOnTheScreen();
});

test('a protein target saved offline leaves carbohydrate the rest', async () => {
  const { api } = await openTargets();
  api.isReachable = false;

  await pressControl(/Protein target/);
  await fillField('Protein target', '150');
  await pressControl('Save');

  expect(screen.getByText(/^200\sg · the rest of your calories$/)).toBeOnTheScreen();
});

test('a fat target that leaves no carbohydrate asks first', async () => {
  const { api } = await saveTarget('Fat target', '200');

  expect(screen.getByText('No calories are left for carbs')).toBeOnTheScreen();
  expect(api.account.targets.fatTargetG).toBeNull();
});

test('a protein target can follow the calories again', async () => {
  const account = buildAccount();
  const targets = { ...account.targets, proteinTargetG: 150, proteinG: 150 };
  const { api } = await openTargets(new InMemoryApi({ ...account, targets }));

  await pressControl(/Protein target/);
  await pressControl(/^Follow my calories/);

  expect(api.account.targets.proteinTargetG).toBeNull();
});

test('a calorie target with a group separator is saved', async () => {
  const { api } = await openTargets();

  await pressControl(/Calorie target/);
  await fillField('Calorie target', '1.800');
  await pressControl('Save');

  expect(api.account.targets.calorieTarget).toBe(1800);
});

test('the suggested calorie target is saved with one press', async () => {
  const { api } = await openTargets();
  api.setRoute('GET /profile/calorie-target', () => ({ calorieTarget: 1640 }));

  await pressControl(/Calorie target/);
  await pressControl('Use suggested: 1,640 kcal');

  expect(api.account.targets.calorieTarget).toBe(1640);
});

test('an out-of-range water target names its range', async () => {
  await openTargets();

  await pressControl(/Water target/);
  await fillField('Water target', '80');
  await pressControl('Save');

  expect(screen.getByText(/from 1 to 30 glasses/)).toBeOnTheScreen();
});

test('a glass size in fluid ounces is stored as whole millilitres', async () => {
  const { api } = await openTargets(new InMemoryApi(buildAccount({ units: 'imperial' })));

  await pressControl(/Glass size/);
  await fillField('Glass size', '12');
  await pressControl('Save');

  expect(api.account.targets.glassMl).toBe(355);
});
