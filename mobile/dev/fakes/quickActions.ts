import type {
  QuickActionItem,
  QuickActionName,
  QuickActions,
} from '@/services/quickActions/quickActions';

/** Holds a request until the app subscribes, as the native module does at a cold start. */
export class FakeQuickActions implements QuickActions {
  items: QuickActionItem[] = [];
  private listener: ((name: QuickActionName) => void) | null = null;
  private launchName: QuickActionName | null = null;

  async setItems(items: QuickActionItem[]): Promise<void> {
    this.items = items;
  }

  onRequest(listener: (name: QuickActionName) => void): () => void {
    this.listener = listener;
    if (this.launchName) listener(this.launchName);
    this.launchName = null;
    return () => {
      this.listener = null;
    };
  }

  requestAction(name: QuickActionName): void {
    if (this.listener) this.listener(name);
    else this.launchName = name;
  }
}
