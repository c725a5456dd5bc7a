import { Platform } from 'react-native';

/** `Share.share` resolves before its dialog is shown. */
const DIALOG_LAUNCH_DURATION_MS = 1000;

let openDialogCount = 0;

/**
 * Wrap every `request` that shows a system dialog, such as a permission prompt, a picker or a share
 * sheet. While one is open, AppState is `inactive` on iOS but `background` on Android.
 */
export function trackSystemDialog<Result>(request: Promise<Result>): Promise<Result> {
  if (Platform.OS === 'android') {
    const launch = new Promise((resolve) => setTimeout(resolve, DIALOG_LAUNCH_DURATION_MS));
    openDialogCount += 1;
    void Promise.allSettled([request, launch]).then(() => (openDialogCount -= 1));
  }
  return request;
}

export function isAndroidDialogOpen(): boolean {
  return openDialogCount > 0;
}
