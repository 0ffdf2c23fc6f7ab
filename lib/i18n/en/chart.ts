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
  notSaved: {
    title: 'This chart is not on this device',
    loadingTitle: 'Still loading this chart',
    message:
      'Vitals, medications and notes show once Tendline connects. You can still take vitals and call by phone.',
  },
  noSelection: { title: 'Choose a patient', message: 'Their vitals, profile and notes open here.' },
};
