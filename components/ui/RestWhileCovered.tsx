// A phone keeps a covered screen laid out, so only the web has anything to do.
export { Fragment as RestWhileCovered } from 'react';
