import { readFileSync } from 'node:fs';

import { OPEN_SOURCE_PROJECTS } from './open-source-projects';

function readManifest(directory: string): { license: string; dependencies: object } {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

const packageNames = Object.keys(readManifest('.').dependencies);

test('every dependency is listed with the licence that it declares', () => {
  const unlistedNames = packageNames.filter((name) => {
    const project = OPEN_SOURCE_PROJECTS.find(({ packagePattern }) => packagePattern.test(name));
    return !project || !readManifest(`node_modules/${name}`).license.includes(project.license);
  });

  expect(unlistedNames).toEqual([]);
});
