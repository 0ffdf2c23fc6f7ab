import { INPUT_LIMITS } from '@tendline/clinical-rules';
import {
  ALERTNESS_FIELD,
  buildVitalField,
  buildYesRule,
  NOTIFIED_FIELD,
  OTHER_DETAILS_FIELD,
  type StarterForm,
} from './starterForm';

export const breathingTrouble: StarterForm = {
  name: 'Breathing trouble',
  description: 'Shortness of breath, low oxygen, or a new or worse cough.',
  sections: [
    {
      key: 'now',
      title: 'Right now',
      fields: [
        {
          key: 'dangerSigns',
          label: 'Danger signs',
          helpText: 'If you see any, get help first and finish this note later.',
          type: 'multi',
          required: true,
          options: [
            'Cannot finish a sentence',
            'Blue or gray lips',
            'Chest pain',
            'Swollen face or tongue',
            'Choking',
            'Coughing up blood',
            'None seen',
          ],
        },
        ALERTNESS_FIELD,
        {
          key: 'onset',
          label: 'How did it start?',
          type: 'choice',
          required: true,
          options: ['Suddenly', 'Over hours', 'Over days', 'Not known'],
        },
      ],
    },
    {
      key: 'vitals',
      title: 'Vitals',
      fields: [
        buildVitalField('spo2'),
        {
          key: 'usualSpo2',
          label: 'Their usual oxygen saturation',
          type: 'number',
          min: 50,
          max: 100,
          unit: '%',
        },
        buildVitalField('resp'),
        buildVitalField('hr'),
        buildVitalField('bp'),
        buildVitalField('temp'),
      ],
    },
    {
      key: 'findings',
      title: 'What you found',
      fields: [
        {
          key: 'breathSounds',
          label: 'Breath sounds',
          type: 'multi',
          options: ['Clear', 'Wheezes', 'Crackles', 'Gurgling', 'Quiet on one side', 'Did not listen'],
        },
        { key: 'hasCough', label: 'Is there a new or worse cough?', type: 'yesno', required: true },
        {
          key: 'sputum',
          label: 'Sputum',
          type: 'choice',
          options: ['None', 'Clear or white', 'Yellow or green', 'Pink and frothy', 'Bloody'],
          showIf: buildYesRule('hasCough'),
        },
        {
          key: 'relatedSigns',
          label: 'Also present',
          type: 'multi',
          options: [
            'Worse lying flat',
            'Both legs swollen',
            'One leg swollen or painful',
            'Recent weight gain',
            'Coughs when eating',
            'Others on the unit are ill',
          ],
        },
        {
          key: 'knownConditions',
          label: 'Known conditions',
          type: 'multi',
          options: ['COPD', 'Asthma', 'Heart failure', 'Trouble swallowing', 'Past blood clot'],
        },
        { key: 'usesOxygen', label: 'Do they usually use oxygen?', type: 'yesno' },
        {
          key: 'usualOxygenFlow',
          label: 'Usual flow',
          type: 'number',
          min: 0,
          max: INPUT_LIMITS.maxOxygenFlowLpm,
          unit: 'L/min',
          showIf: buildYesRule('usesOxygen'),
        },
      ],
    },
    {
      key: 'response',
      title: 'Care given',
      fields: [
        {
          key: 'careGiven',
          label: 'What has been done so far?',
          type: 'multi',
          options: ['Sat upright', 'Oxygen started or raised', 'Inhaler or nebulizer', 'Suctioned'],
        },
        {
          key: 'currentOxygenFlow',
          label: 'Oxygen flow now',
          type: 'number',
          min: 0,
          max: INPUT_LIMITS.maxOxygenFlowLpm,
          unit: 'L/min',
          showIf: { fieldKey: 'careGiven', op: 'includes', value: 'Oxygen started or raised' },
        },
        {
          key: 'responseToCare',
          label: 'Since then, breathing is',
          type: 'choice',
          options: ['Better', 'The same', 'Worse'],
        },
        NOTIFIED_FIELD,
        OTHER_DETAILS_FIELD,
      ],
    },
  ],
};
