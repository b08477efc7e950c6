import { createPluginError } from './site-failures';

const MIN_CMS_MAJOR_VERSION = 6;

/** Throws when `cmsVersion` is known to be below 6.0. A hidden or unparsable version passes. */
export function assertSupportedCmsVersion(cmsVersion: string | null): void {
  if (cmsVersion !== null && Number.parseInt(cmsVersion, 10) < MIN_CMS_MAJOR_VERSION) {
    throw createPluginError(
      `This site runs WordPress ${cmsVersion}, and Quoin needs ${MIN_CMS_MAJOR_VERSION}.0 or later. Update WordPress, then scan again.`,
    );
  }
}
