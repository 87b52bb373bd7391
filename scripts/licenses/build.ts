import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { PROJECT_ROOT } from '../content/files';
import { LICENSE_FILE } from '../fonts/fontFiles';
import { groupByLicense, type LicensedPackage } from './licenseGroups';

const OUTPUT_PATH = 'assets/licenses.json';
const MAX_BYTES = 100_000;

/** Dependencies of Expo's bundler that never reach the app and would each add a long license text. */
const BUILD_TOOL_PREFIXES = ['argparse', 'caniuse-lite', 'lightningcss'];

async function listProductionPackages(): Promise<LicensedPackage[]> {
  // The package is an ES module, and this script runs as CommonJS.
  const { init } = await import('license-checker-rseidelsohn');
  const moduleById = await promisify(init)({
    start: PROJECT_ROOT,
    production: true,
    excludePrivatePackages: true,
    excludePackagesStartingWith: BUILD_TOOL_PREFIXES.join(';'),
    customFormat: { name: '', licenseText: '', publisher: '' },
  });
  return Object.entries(moduleById).map(
    ([id, { name = id, licenses, licenseText = '', publisher = '' }]) => ({
      name,
      license: String(licenses),
      licenseText,
      publisher,
    }),
  );
}

/** The font and the CIE tables are copied into the repository, so no production package lists them. */
async function listVendoredPackages(): Promise<LicensedPackage[]> {
  return [
    {
      name: 'Noto Sans JP',
      license: 'OFL-1.1',
      licenseText: await readFile(LICENSE_FILE.outputPath, 'utf8'),
      publisher: 'Adobe',
    },
    {
      name: 'colour-science',
      license: 'BSD-3-Clause',
      licenseText: 'Copyright 2013 Colour Developers',
      publisher: 'Colour Developers',
    },
  ];
}

async function buildLicenses(): Promise<void> {
  const packages = [...(await listProductionPackages()), ...(await listVendoredPackages())];
  const json = `${JSON.stringify(groupByLicense(packages))}\n`;
  const byteCount = Buffer.byteLength(json);
  if (byteCount > MAX_BYTES) {
    throw new RangeError(`${OUTPUT_PATH} must be at most ${MAX_BYTES} bytes, got ${byteCount}`);
  }
  await writeFile(path.join(PROJECT_ROOT, OUTPUT_PATH), json);
  console.log(`${OUTPUT_PATH}: ${packages.length} packages, ${byteCount} bytes`);
}

void buildLicenses();
