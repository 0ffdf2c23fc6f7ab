export const sync = {
  title: 'Sync',
  uploadNow: 'Upload now',
  lastAttemptFailed: 'Could not upload at %{time}',
  readingCount: { one: '1 reading', other: '%{count} readings' },
  noteCount: { one: '1 note', other: '%{count} notes' },
  readingsAndNotes: '%{readings} and %{notes}',
  willUpload: '%{items} will upload when you reconnect',
  waiting: '%{items} waiting to upload',
  rejectedCount: { one: '1 item was not uploaded', other: '%{count} items were not uploaded' },
  onDeviceOnly: 'Saved on this device only',
  review: 'Review',
  upToDate: 'Nothing to upload',
  status: {
    uploading: 'Uploading',
    remaining: '%{items} to go',
    offline: 'No connection',
    unavailable: 'Tendline is not answering',
    retrying: '%{items} will upload as soon as it does',
    suspended: '%{items} will upload once it is active again',
  },
  empty: {
    message: 'Readings and notes that you save without a connection wait here until it returns.',
    backgroundMessage:
      'Your readings and submitted notes are on the chart. Drafts are saved on this device and follow by themselves.',
  },
  items: {
    encounter_submit: '%{templateName} note',
    encounter_draft: '%{templateName} draft',
    encounter_discard: 'Discarded %{templateName} draft',
    audit_event: 'Record of your chart view',
  },
  reasons: {
    not_found: 'You no longer have access to this patient. Ask your administrator, then retry.',
    internal_error: 'Tendline could not store this. Retry, and tell your administrator if it fails again.',
    invalidReading: 'The value was not accepted. Take the reading again.',
    invalidNote: 'Some answers were not accepted. Open the note to correct them.',
    revision_conflict: 'Someone else changed this note. Open it to compare the two versions.',
  },
  actionLabel: '%{action}: %{item}, %{patient}',
  open: 'Open note',
  remove: 'Remove',
  removal: {
    title: 'Remove without uploading?',
    readingMessage:
      '%{item} for %{patient} (%{time}) will be deleted from this device and never reach the chart. This cannot be undone.',
    message: '%{item} for %{patient} (%{time}) will not be uploaded, so nobody else will see it.',
    unreadableMessage:
      'Whatever was saved will be deleted from this device and never reach a chart. This cannot be undone.',
    keep: 'Keep it',
  },
  unreadable: {
    title: { one: '1 saved item cannot be read', other: '%{count} saved items cannot be read' },
    retriedTitle: {
      one: '1 saved item still cannot be read',
      other: '%{count} saved items still cannot be read',
    },
    reason:
      'This device’s storage is damaged. Check the charts that you worked on, and enter what is missing.',
  },
};
