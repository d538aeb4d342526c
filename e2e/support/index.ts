export { expect } from '@playwright/test';

export type { Schemas } from '../../dev/api/DevApi';
export { Person } from '../../dev/api/Person';
export { getSeedAssetPath } from '../../dev/seed';
export { test } from './fixtures';
export { scene, seededScene } from './scenes';
