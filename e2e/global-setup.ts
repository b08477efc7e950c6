import { servePreview } from '../dev/preview-server';

/** Workers load the configuration after this runs, and take `baseURL` from PREVIEW_URL. */
export default async function startPreview(): Promise<() => void> {
  const preview = await servePreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.close;
}
