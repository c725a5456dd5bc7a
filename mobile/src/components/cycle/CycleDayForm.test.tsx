import { act, screen } from '@testing-library/react-native';

import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, TODAY } from '@test/builders';
import { buildCycleDay } from '@test/cycleAndFastingBuilders';
import { fillField, pressControl, renderApp } from '@test/renderApp';

import { openCycleDayForm } from './openCycleDayForm';

test('Edit on a rejected day opens the rejected values', async () => {
  const api = new InMemoryApi(buildAccount());
  api.storeRecord('cycleDays', buildCycleDay(api.account.id, { date: TODAY, note: 'Stored' }));
  api.setRoute('PUT /entries/cycle-days/{id}', () => buildErrorResponse(422, 'validation_failed'));
  await renderApp(api);
  await act(async () => openCycleDayForm(TODAY));
  await fillField('Note', 'Cramps');
  await pressControl('Save');
  await pressControl('1 change needs a look');

  await pressControl('Edit');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Cramps');
});
