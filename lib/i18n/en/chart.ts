export const chart = {
  title: 'Chart',
  edit: 'Edit patient',
  sections: 'Chart sections',
  tabs: { vitals: 'Vitals', profile: 'Profile', notes: 'Notes' },
  actions: {
    takeVitals: 'Take vitals',
    newEncounter: 'New encounter',
    requestClinician: 'Request clinician',
    call: 'Call',
  },
  callQueue: 'Call %{queueName} by phone?',
  callQueueMessage: 'This dials %{phoneNumber}.',
  callRepresentative: 'Call %{name}',
  demographics: 'Demographics',
  birthDateWithAge: '%{date} (age %{age})',
  noSelection: { title: 'Choose a patient', message: 'Their vitals, profile and notes open here.' },
};
