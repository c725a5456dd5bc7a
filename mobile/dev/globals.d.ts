import type { DevServices } from './createDevServices';

declare global {
  /** A browser test sets this before the app loads, to use its own API process. */
  var haruApiUrl: string | undefined;
  /** Lets a browser test control the fakes. */
  var haruServices: DevServices;
}
