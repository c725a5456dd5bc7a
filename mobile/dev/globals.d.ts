import type { DevServices } from './createDevServices';

declare global {
  /** A browser test sets this before the app loads, to use its own API process. */
  var haruApiUrl: string | undefined;
  /** A browser test sets this before the app loads, to emulate the system's text size. */
  var haruFontScale: number | undefined;
  /** Lets a browser test control the fakes. */
  var haruServices: DevServices;
}
