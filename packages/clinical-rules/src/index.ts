export { assessVital, getFlagSeverity, getVitalFlag, type VitalAssessment } from './assessment';
export * from './birthDate';
export { parseDecimal } from './decimal';
export * from './entryLimits';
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
