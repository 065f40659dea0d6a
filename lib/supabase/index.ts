// Everything that needs the SDK, behind one entry so that it loads as one bundle, on first use.
export { createBand, revokeSession, signInBand } from './bandAuth';
export { connect } from './connect';
