import type { NetworkTvKind, TvIdentity } from './tv.types';

/**
 * Any call:
 * - `unreachable`: the TV did not respond, or the connection closed.
 * - `rejected`: the TV responded with an error, or with a message outside its protocol.
 * - `pairing_required`: the TV no longer accepts this phone, or the phone has no key.
 * - `other_device`: the device at the TV's address has another identifier.
 * - `certificate_changed`: the TV has its identifier, but another certificate.
 * - `unverified`: the TV was saved without an identity, and the device announces no MAC address.
 * - `refused`: the TV refused the registration, and gave a reason.
 * - `no_text_field`: the TV reports that no text field has the focus.
 * - `unsupported`: the command is outside the TV's `TvFeatures`.
 * - `cancelled`: the caller aborted, or closed the client.
 *
 * Pairing:
 * - `denied`: the prompt or the code dialog was dismissed on the TV.
 * - `timed_out`: the user did not confirm within `PAIRING_TIMEOUT_MS`.
 * - `malformed_code`: the code is not six hexadecimal characters.
 * - `wrong_code`: the code differs from the one on the TV.
 * - `wrong_kind`: a TV of another kind responds at the address.
 * - `unsupported_model`: the TV is older than its kind's protocol.
 *
 * Power:
 * - `wake_unavailable`: the TV is unreachable and no MAC address is known.
 * - `broadcast_refused`: the TV stayed off, and Wake-on-LAN could be sent only by unicast.
 * - `power_on_failed`: the TV did not report on within `POWER_ON_TIMEOUT_MS`.
 * - `power_off_failed`: the TV still reported on after `POWER_OFF_TIMEOUT_MS`.
 */
type TvErrorCode =
  | 'unreachable'
  | 'rejected'
  | 'pairing_required'
  | 'other_device'
  | 'certificate_changed'
  | 'unverified'
  | 'refused'
  | 'no_text_field'
  | 'unsupported'
  | 'cancelled'
  | 'denied'
  | 'timed_out'
  | 'malformed_code'
  | 'wrong_code'
  | 'wrong_kind'
  | 'unsupported_model'
  | 'wake_unavailable'
  | 'broadcast_refused'
  | 'power_on_failed'
  | 'power_off_failed';

/** Every failure of a call to a TV. The UI chooses its wording from `errorCode`. */
export class TvError extends Error {
  override readonly name = 'TvError';

  constructor(
    readonly errorCode: TvErrorCode,
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}

/** The TV itself rejected the stored key, and would show its prompt at each further attempt. */
export class KeyRevokedError extends TvError {
  constructor(ip: string) {
    super('pairing_required', `TV rejected the client key: ip=${ip}`);
  }
}

/** The device gets no key until the user approves `identity`, which is then saved. */
export class ApprovalRequiredError extends TvError {
  constructor(
    errorCode: 'certificate_changed' | 'unverified',
    readonly identity: Partial<TvIdentity>,
  ) {
    super(errorCode, `TV identity is not approved: identity=${JSON.stringify(identity)}`);
  }
}

export class RegistrationRefusedError extends TvError {
  /** `reason` is the TV's own text. */
  constructor(readonly reason: string) {
    super('refused', `TV refused the registration: reason=${reason}`);
  }
}

export class WrongTvKindError extends TvError {
  constructor(
    readonly expectedKind: NetworkTvKind,
    readonly actualKind: NetworkTvKind,
  ) {
    super('wrong_kind', `Wrong TV kind: expectedKind=${expectedKind} actualKind=${actualKind}`);
  }
}

export function hasTvErrorCode(error: unknown, errorCode: TvErrorCode): error is TvError {
  return error instanceof TvError && error.errorCode === errorCode;
}

export function createUnsupportedError(commandName: string): TvError {
  return new TvError('unsupported', `TV does not support the command: commandName=${commandName}`);
}

export function createNoTextFieldError(ip: string): TvError {
  return new TvError('no_text_field', `No text field has the focus on the TV: ip=${ip}`);
}

/** Keeps a `TvError`, and reports a socket error or timeout as `unreachable`. */
export function wrapTransportError(error: unknown, ip: string): TvError {
  if (error instanceof TvError) return error;
  const message = `TV connection failed or closed: ip=${ip} cause=${String(error)}`;
  return new TvError('unreachable', message, error);
}
