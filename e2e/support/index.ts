export { expect } from '@playwright/test';

export { trackPath } from '@/dev/fixtures/tracks';

export { createBand, test } from './band';
export { seedLibrary } from './seedLibrary';
