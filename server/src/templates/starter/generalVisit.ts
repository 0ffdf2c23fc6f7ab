import type { StarterForm } from './starterForm';

// No field is required: a clinician must be able to sign the note of a call for which nobody filled in a form.
export const generalVisit: StarterForm = {
  name: 'General visit',
  description: 'A short note for any other concern or a routine check.',
  isDefault: true,
  sections: [
    {
      key: 'bedside',
      title: 'At the bedside',
      fields: [
        { key: 'concern', label: 'What has changed?', type: 'text', isMultiline: true },
        { key: 'findings', label: 'What did you observe?', type: 'text', isMultiline: true },
        { key: 'interventions', label: 'What has been done so far?', type: 'text', isMultiline: true },
      ],
    },
  ],
};
