export const QUICK_ACTION_NAMES = ['water', 'photo', 'barcode', 'dictation'] as const;

export type QuickActionName = (typeof QUICK_ACTION_NAMES)[number];

export interface QuickActionItem {
  name: QuickActionName;
  title: string;
}

/** The menu of the app's home-screen icon, and the deep links that do the same. */
export interface QuickActions {
  setItems(items: QuickActionItem[]): Promise<void>;
  /** Reports each tap or link once, including the one that launched the app. */
  onRequest(listener: (name: QuickActionName) => void): () => void;
}
