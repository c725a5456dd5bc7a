import { defineConfig } from '@playwright/test';

/** Runs the app's sync code in Node against the real API, so it needs neither Metro nor a browser. */
export default defineConfig({
  outputDir: '../../../artifacts/test-results/convergence',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  reporter: 'list',
});
