const somethingWentWrong = 'Something went wrong on our side. Try again.';

/** One message for each API error code. `getErrorMessage` does not compile while a code is missing. */
export const errors = {
  network_error: 'Tendline cannot be reached. Check the Wi-Fi and try again.',
  internal_error: somethingWentWrong,
  malformed_request: somethingWentWrong,
  unsupported_media_type: somethingWentWrong,
  service_unavailable: 'Tendline is not answering right now. Try again in a moment.',
  validation_failed: 'Some of what you entered was not accepted. Check it and try again.',
  payload_too_large: 'This is too long to save. Shorten it and try again.',
  unauthenticated: 'Your session ended. Sign in again to continue.',
  invalid_credentials: 'That email and password do not match.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  forbidden: 'Your role does not allow this.',
  organization_suspended: 'Subscription inactive, contact your administrator',
  not_found: 'This is no longer available to you.',
  id_conflict: 'An earlier try was already saved with different details. Check the chart before you go on.',
  revision_conflict: 'Someone else changed this while you were editing.',
  mrn_taken: 'Another patient at this facility has this record number.',
  encounter_signed: 'This note has already been signed.',
  encounter_submitted: 'This note has already been submitted.',
};
