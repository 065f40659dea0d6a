// The single entry point to code that imports the SDK, so it is split into one lazily loaded chunk.
export {
  fetchPasswordDigest,
  fetchRecoveryCodeId,
  deleteBand,
  issueRecoveryCode,
  redeemRecoveryCode,
  setPassword,
  signOutOtherDevices,
  verifyDeletedPassword,
} from './accountApi';
export { listStoredTracks, removeStoredTracks } from './storedTracks';
export { fetchAudioRecords, fetchSongRecords, hasEarlierAudioVersion } from './trackRecords';
export {
  assertTrackFits,
  fetchTrackUsage,
  readTrackObject,
  writeTrackObject,
} from './trackTransfer';
export { fetchWebPage } from './fetchLyricsApi';
export { withBandClient } from './bandClient';
export { createSignInCaller, createBand, revokeSession, signInBand } from './bandAuth';
export { readChanges, readRecords, saveRecords } from './records';
export { downloadPackagePart, fetchPackagePlan } from './packageApi';
