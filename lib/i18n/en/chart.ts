export const chart = {
  title: 'Chart',
  sections: 'Chart sections',
  tabs: { vitals: 'Vitals', profile: 'Profile', notes: 'Notes' },
  actions: {
    takeVitals: 'Take vitals',
    newEncounter: 'New encounter',
    requestClinician: 'Request clinician',
    call: 'Call',
  },
  callRepresentative: 'Call %{name}',
  demographics: 'Demographics',
  birthDateWithAge: '%{date} (age %{age})',
  noSelection: { title: 'Choose a patient', message: 'Their vitals, profile and notes open here.' },
};
