import { createStore } from 'zustand';

import type { NotificationData } from '@/domain/notifications/notification';
import { findNextDate, getNextAlertTime } from '@/domain/notifications/recurrence';
import { EVERY_WEEKDAY } from '@/domain/weekdays';
import type { Clock } from '@/services/clock';
import type {
  LocalNotification,
  Push,
  PushEvent,
  PushLabels,
  PushPermissions,
  PushToken,
  ScheduledNotification,
} from '@/services/push/push';

import { FakePermission } from './permission';

const TIMER_INTERVAL_MS = 500;

export interface Delivery {
  notification: LocalNotification;
  at: Date;
}

/** Delivers local notifications on a timer, by the time of `clock`. */
export class FakePush implements Push {
  readonly permission = new FakePermission();
  /** The system's list of delivered notifications, oldest first. */
  readonly delivered = createStore<Delivery[]>(() => []);
  readonly token = createStore<PushToken>(() => ({ platform: 'ios', token: 'fake-push-token' }));
  hasExactAlarms = true;
  labels: PushLabels | null = null;
  timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  private readonly pendingById = new Map<string, Delivery>();
  private readonly listeners = new Set<(event: PushEvent) => void>();
  private readonly muteFilters = new Set<(data: NotificationData) => boolean>();
  private launchEvent: PushEvent | null = null;
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly clock: Clock) {}

  async registerChannelsAndActions(labels: PushLabels): Promise<void> {
    this.labels = labels;
  }

  async getPermissions(): Promise<PushPermissions> {
    return { status: this.permission.status, hasExactAlarms: this.hasExactAlarms };
  }

  requestPermission = () => this.permission.requestAccess();

  openExactAlarmSettings = (): void => {
    this.hasExactAlarms = true;
  };

  async getToken(): Promise<PushToken> {
    return this.token.getState();
  }

  onTokenChange(listener: (token: PushToken) => void): () => void {
    return this.token.subscribe(listener);
  }

  onReceive(listener: (event: PushEvent) => void): () => void {
    this.listeners.add(listener);
    if (this.launchEvent) listener(this.launchEvent);
    this.launchEvent = null;
    return () => void this.listeners.delete(listener);
  }

  async listScheduled(): Promise<ScheduledNotification[]> {
    // After the clock has been moved, a real system would have delivered these already.
    this.deliverDueNotifications();
    return [...this.pendingById.values()].map(({ notification: { id, data, trigger }, at }) => ({
      id,
      data,
      at: trigger.type === 'date' ? at : null,
    }));
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    this.pendingById.set(notification.id, { notification, at: this.getNextTime(notification) });
    this.timer ??= setInterval(() => this.deliverDueNotifications(), TIMER_INTERVAL_MS);
  }

  async cancelNotification(id: string): Promise<void> {
    this.pendingById.delete(id);
  }

  async dismissNotifications(isMatch: (data: NotificationData) => boolean): Promise<void> {
    this.removeDeliveries(({ notification }) => isMatch(notification.data));
  }

  muteNotifications(isMatch: (data: NotificationData) => boolean): () => void {
    this.muteFilters.add(isMatch);
    return () => void this.muteFilters.delete(isMatch);
  }

  listPending(): LocalNotification[] {
    return [...this.pendingById.values()].map(({ notification }) => notification);
  }

  /** Acts as the user who taps a delivered notification or one of its actions. */
  respondTo(delivery: Delivery, action: PushEvent['action']): void {
    this.removeDeliveries((other) => other === delivery);
    this.emitEvent({ action, data: delivery.notification.data, deliveredAt: delivery.at });
  }

  /** While the app is not running, a response waits for its launch. */
  emitEvent(event: PushEvent): void {
    if (this.listeners.size === 0 && event.action !== 'arrive') this.launchEvent = event;
    for (const listener of this.listeners) listener(event);
  }

  private removeDeliveries(isMatch: (delivery: Delivery) => boolean): void {
    this.delivered.setState((deliveries) => deliveries.filter((other) => !isMatch(other)), true);
  }

  private deliverDueNotifications(): void {
    const now = this.clock.getTime();
    const dueDeliveries = [...this.pendingById.values()]
      .filter(({ at }) => at <= now)
      .sort((first, second) => first.at.getTime() - second.at.getTime());
    for (const delivery of dueDeliveries) {
      const { notification, at } = delivery;
      if (notification.trigger.type === 'date') void this.cancelNotification(notification.id);
      else void this.scheduleNotification(notification);
      if (this.permission.status !== 'granted') continue;
      const isMuted = [...this.muteFilters].some((isMatch) => isMatch(notification.data));
      if (!isMuted) this.delivered.setState((deliveries) => [...deliveries, delivery], true);
      this.emitEvent({ action: 'arrive', data: notification.data, deliveredAt: at });
    }
  }

  private getNextTime({ trigger, data }: LocalNotification): Date {
    if (trigger.type === 'date') return new Date(trigger.at);
    return getNextAlertTime({
      data,
      time: trigger.time,
      timezone: this.timezone,
      weekdays: trigger.type === 'weekly' ? [trigger.weekday] : EVERY_WEEKDAY,
      firstDate: findNextDate(trigger.time, this.clock.getTime(), this.timezone),
    });
  }
}
