/** `copyright` is empty for packages that name no holder. */
export type LicenseNotice = Readonly<{ packageNames: readonly string[]; copyright: string }>;

/** One entry of `assets/licenses.json`, which `npm run licenses:build` generates. */
export type LicenseGroup = Readonly<{
  name: string;
  text: string;
  notices: readonly LicenseNotice[];
}>;
