import type { FullConfig } from '@playwright/test';

/** Has Metro build the bundle once, so that no test's timeout includes a cold build. */
export default async function buildPreview(config: FullConfig): Promise<void> {
  const previewUrl = config.projects[0]?.use.baseURL ?? '';
  const html = await (await fetch(previewUrl, { headers: { Accept: 'text/html' } })).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  const bundle = await fetch(`${previewUrl}${bundlePath}`);
  const bundleText = await bundle.text();
  if (!bundle.ok)
    throw new Error(`Metro could not build the preview: ${bundleText.slice(0, 2000)}`);
}
