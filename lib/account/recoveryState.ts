import * as z from 'zod';

export const recoveryCodeSchema = z.object({ id: z.string(), code: z.string() });
export type RecoveryCode = z.infer<typeof recoveryCodeSchema>;

/**
 * The device-local state of the band's recovery code. `id` is the code's server-side identifier.
 */
export const recoveryStateSchema = z.discriminatedUnion('kind', [
  // Stored and displayed until the user acknowledges it.
  recoveryCodeSchema.extend({ kind: z.literal('unsaved') }),
  // Deleted from the device before acknowledgement, because the session ended.
  z.object({ kind: z.literal('redacted'), id: z.string() }),
  // No valid code is known to be saved. `id` is undefined until the server has been queried.
  z.object({ kind: z.literal('needed'), id: z.string().nullish() }),
  z.object({ kind: z.literal('replaced') }),
  z.object({ kind: z.literal('acknowledged') }),
]);

export type RecoveryState = z.infer<typeof recoveryStateSchema>;

/** The next state, given the server's `currentId` (null if the band has no code). */
export function reconcileRecoveryState(
  state: RecoveryState,
  currentId: string | null,
): RecoveryState {
  if (currentId === null) return { kind: 'needed', id: null };
  switch (state.kind) {
    case 'unsaved':
      return state.id === currentId ? state : { kind: 'replaced' };
    case 'redacted':
    case 'needed':
      return state.id === undefined || state.id === currentId
        ? { kind: 'needed', id: currentId }
        : { kind: 'acknowledged' };
    default:
      return state;
  }
}

/** Drops the plaintext code: it is a credential, and must not outlive the session. */
export function redactRecoveryCode(state: RecoveryState): RecoveryState {
  return state.kind === 'unsaved' ? { kind: 'redacted', id: state.id } : state;
}
