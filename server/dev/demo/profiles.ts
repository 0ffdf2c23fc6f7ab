/** A plausible combination of problems and medications, with the usual readings of such a patient. */
export interface ClinicalProfile {
  problems: string[];
  medications: [name: string, dose: string][];
  precautions: string[];
  spo2?: number;
  oxygenFlowLpm?: number;
  systolic?: number;
  /** Set only for patients whose glucose is checked. */
  glucose?: number;
  hasDailyWeight?: boolean;
}

export const PROFILES = {
  heartFailure: {
    problems: ['Heart failure with reduced ejection fraction', 'Atrial fibrillation', 'Hypertension'],
    medications: [
      ['Apixaban', '2.5 mg twice daily'],
      ['Furosemide', '40 mg every morning'],
      ['Metoprolol succinate', '50 mg daily'],
      ['Lisinopril', '10 mg daily'],
    ],
    precautions: ['Anticoagulant'],
    hasDailyWeight: true,
  },
  copd: {
    problems: ['COPD', 'Chronic respiratory failure', 'Osteoporosis'],
    medications: [
      ['Tiotropium', '18 mcg inhaled daily'],
      ['Albuterol', '2.5 mg nebulized every 4 hours as needed'],
      ['Alendronate', '70 mg weekly'],
    ],
    precautions: ['Oxygen in use'],
    spo2: 93,
    oxygenFlowLpm: 2,
  },
  diabetes: {
    problems: ['Type 2 diabetes', 'Chronic kidney disease, stage 3', 'Peripheral neuropathy'],
    medications: [
      ['Insulin glargine', '18 units at bedtime'],
      ['Linagliptin', '5 mg daily'],
      ['Gabapentin', '100 mg three times daily'],
      ['Atorvastatin', '20 mg at bedtime'],
    ],
    precautions: [],
    glucose: 148,
  },
  dementia: {
    problems: ["Alzheimer's disease", 'Hypothyroidism', 'Urinary incontinence'],
    medications: [
      ['Donepezil', '10 mg at bedtime'],
      ['Memantine', '10 mg twice daily'],
      ['Levothyroxine', '75 mcg every morning'],
    ],
    precautions: ['Fall risk', 'Elopement risk'],
  },
  stroke: {
    problems: ['Stroke with left hemiparesis', 'Dysphagia', 'Hypertension'],
    medications: [
      ['Clopidogrel', '75 mg daily'],
      ['Atorvastatin', '40 mg at bedtime'],
      ['Amlodipine', '5 mg daily'],
    ],
    precautions: ['Aspiration', 'Fall risk'],
    systolic: 140,
  },
  hipRepair: {
    problems: ['Right hip fracture, repaired', 'Osteoporosis', 'Anemia'],
    medications: [
      ['Acetaminophen', '650 mg every 6 hours'],
      ['Enoxaparin', '40 mg subcutaneously daily'],
      ['Ferrous sulfate', '325 mg every other day'],
    ],
    precautions: ['Fall risk', 'Anticoagulant'],
  },
  parkinsons: {
    problems: ["Parkinson's disease", 'Orthostatic hypotension', 'Constipation'],
    medications: [
      ['Carbidopa-levodopa', '25/100 mg three times daily'],
      ['Polyethylene glycol', '17 g daily'],
    ],
    precautions: ['Fall risk'],
    systolic: 114,
  },
  hypertension: {
    problems: ['Hypertension', 'Osteoarthritis', 'Depression'],
    medications: [
      ['Losartan', '50 mg daily'],
      ['Sertraline', '50 mg daily'],
      ['Acetaminophen', '500 mg every 8 hours as needed'],
    ],
    precautions: [],
    systolic: 136,
  },
} satisfies Record<string, ClinicalProfile>;
