export { expect } from '@playwright/test';

export { trackPath } from '@/dev/fixtures/tracks';

export { createBand, test } from './band';
export { hold, pressApart } from './pedal';
export { fillDisk } from './deviceStorage';
export { seedLibrary } from './seedLibrary';
