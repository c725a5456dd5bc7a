import { screen } from '@testing-library/react-native';

import { NativeDateTimePicker } from '@/services/dateTimePicker/DateTimePicker';
import type { CalendarSettings } from '@/services/device';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { resumeFromBackground } from '@test/appState';
import { buildAccount } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { buildFast } from '@test/cycleAndFastingBuilders';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

import { createFastingApi, getWheel, openFasting } from './fastingWheel';

const US_SETTINGS: CalendarSettings = { uses24HourClock: false, firstWeekday: 7 };

function createPhone(api: InMemoryApi, overrides: Partial<CalendarSettings> = {}) {
  const settings = { ...US_SETTINGS, ...overrides };
  const services = createTestServices(api);
  services.device.getCalendarSettings = () => settings;
  Object.assign(services, { DateTimePicker: NativeDateTimePicker });
  return { settings, services };
}

describe('the 24-hour setting', () => {
  async function openFastForm(overrides: Partial<CalendarSettings>) {
    const api = createFastingApi(buildFast({ startHoursAgo: 14 }));
    const { settings, services } = createPhone(api, overrides);
    await openFasting(api, services);
    await pressControl(/^Edit start/);
    return settings;
  }

  test('applies to times after a change in the background', async () => {
    const settings = await openFastForm({ uses24HourClock: false });

    settings.uses24HourClock = true;
    await resumeFromBackground();

    expect(screen.getByRole('button', { name: 'Start time, 22:00' })).toBeOnTheScreen();
  });

  test('applies to the iOS wheel', async () => {
    await openFastForm({ uses24HourClock: true });

    await pressControl(/^Start time, /);

    expect(getWheel()).toHaveProp('locale', 'en_US@hours=h23');
  });
});

describe('the first weekday', () => {
  test("is saved when it differs from the account's", async () => {
    const api = new InMemoryApi(buildAccount({ firstWeekday: 7 }));

    await renderApp(api, createPhone(api, { firstWeekday: 1 }).services);

    expect(api.account.firstWeekday).toBe(1);
  });

  test('is saved after a change in the background', async () => {
    const api = new InMemoryApi(buildAccount({ firstWeekday: 7 }));
    const { settings, services } = createPhone(api);
    await renderApp(api, services);

    settings.firstWeekday = 6;
    await resumeFromBackground();
    await advanceTime(100);

    expect(api.account.firstWeekday).toBe(6);
  });

  test("does not overwrite another device's while it is unchanged", async () => {
    const api = new InMemoryApi(buildAccount({ firstWeekday: 7 }));
    await renderApp(api, createPhone(api).services);
    api.updateAccount({ firstWeekday: 1 });
    await advanceTime(100);

    await resumeFromBackground();
    await advanceTime(100);

    expect(api.account.firstWeekday).toBe(1);
  });
});
