import { difference } from 'es-toolkit';

import licenseGroups from '../../assets/licenses.json';
import { dependencies } from '../../package.json';
import { groupByLicense, type LicensedPackage } from './licenseGroups';

function buildPackage(fields: Partial<LicensedPackage> = {}): LicensedPackage {
  return {
    name: 'alpha',
    license: 'MIT',
    licenseText: 'MIT License\n\nCopyright (c) 2020 Ada\n\nThe above\ncopyright notice applies.',
    publisher: 'Publisher',
    ...fields,
  };
}

it('lists a license once for all of its packages', () => {
  const groups = groupByLicense([
    buildPackage(),
    buildPackage({ name: 'beta', licenseText: 'Copyright Grace' }),
  ]);

  expect(groups.map(({ name }) => name)).toEqual(['MIT License']);
});

it('lists packages with the same copyright in one notice', () => {
  const [group] = groupByLicense([buildPackage({ name: 'beta' }), buildPackage()]);

  expect(group.notices).toEqual([
    { packageNames: ['alpha', 'beta'], copyright: 'Copyright (c) 2020 Ada' },
  ]);
});

it('keeps every copyright line of a package', () => {
  const [group] = groupByLicense([
    buildPackage({ licenseText: 'Copyright 2020 Ada\n  Copyright Grace' }),
  ]);

  expect(group.notices[0].copyright).toBe('Copyright 2020 Ada\nCopyright Grace');
});

it('names the publisher of a package with no copyright line', () => {
  const [group] = groupByLicense([buildPackage({ licenseText: 'Copyright [yyyy] [name]' })]);

  expect(group.notices[0].copyright).toBe('Publisher');
});

it('takes the first of alternative licenses', () => {
  const [group] = groupByLicense([buildPackage({ license: '(ISC OR GPL-2.0)' })]);

  expect(group.name).toBe('ISC License');
});

it('rejects an unknown license and names the package', () => {
  expect(() => groupByLicense([buildPackage({ license: 'UNKNOWN' })])).toThrow(
    'license must be an SPDX id, got UNKNOWN (alpha)',
  );
});

it('has every production dependency in the output of `npm run licenses:build`', () => {
  const listedNames = licenseGroups
    .flatMap(({ notices }) => notices)
    .flatMap(({ packageNames }) => packageNames);

  expect(difference(Object.keys(dependencies), listedNames)).toEqual([]);
});
