import { Refusal } from '@/lib/refusal';

/** A failure of one file, which does not prevent the transfer of others. */
export class TrackError extends Refusal {}

export class QuotaExceededError extends TrackError {
  constructor() {
    super('The band’s storage is full. Delete tracks in Manage Account Media to make room.');
  }
}

export class TrackNotFoundError extends TrackError {
  constructor() {
    super('It is no longer in the band’s account. Any song that uses it plays lyrics only.');
  }
}
