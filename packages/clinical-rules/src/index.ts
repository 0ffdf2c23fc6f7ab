export { assessVital, getFlagSeverity, getVitalFlag, type VitalAssessment } from './assessment';
export * from './birthDate';
export { parseDecimal } from './decimal';
export * from './entryLimits';
export * from './forms/answerProblems';
export { isAnswered, isVitalAnswer } from './forms/answerValues';
export * from './forms/branching';
export * from './forms/formTypes';
export * from './forms/templateProblems';
export * from './inputRules';
export * from './thresholdBands';
export * from './thresholds';
export {
  convertToMeasurement,
  convertToUnit,
  getDisplayUnit,
  getStoredUnit,
  getVitalPrecision,
  roundVitalValue,
} from './units';
export * from './vitalTypes';
export * from './chartDownload';
export * from './patientSearch';
