import { nativeDevice, type Device } from '@/services/device';
import { showToast } from '@/stores/overlays';

/** A browser reports no measurement system or calendar settings, and has no settings page. */
export const browserDevice: Device = {
  ...nativeDevice,
  getSettings() {
    const settings = nativeDevice.getSettings();
    return { ...settings, units: settings.region === 'US' ? 'imperial' : 'metric' };
  },
  getCalendarSettings: () => ({ uses24HourClock: null, firstWeekday: null }),
  openSystemSettings: () => showToast({ message: 'A phone opens its Settings app here.' }),
  shareText: async () => showToast({ message: 'A phone opens its share sheet here.' }),
};
