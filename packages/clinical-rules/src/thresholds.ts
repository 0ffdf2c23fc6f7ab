import type { VitalMeasure } from './vitalTypes';

/**
 * Bounds in the stored unit, at the type's precision. Every comparison is strict, so "38.0 °C or more is
 * high" is `highAbove: 37.9`. A null bound never applies.
 */
export type MeasureThresholds = {
  criticalBelow: number | null;
  lowBelow: number | null;
  highAbove: number | null;
  criticalAbove: number | null;
};

export type VitalThresholds = Record<VitalMeasure, MeasureThresholds>;

export const DEFAULT_VITAL_THRESHOLDS: VitalThresholds = {
  spo2: { criticalBelow: 85, lowBelow: 90, highAbove: null, criticalAbove: null },
  systolic: { criticalBelow: 90, lowBelow: null, highAbove: null, criticalAbove: 180 },
  diastolic: { criticalBelow: null, lowBelow: null, highAbove: 90, criticalAbove: 115 },
  hr: { criticalBelow: null, lowBelow: 50, highAbove: 120, criticalAbove: null },
  temp: { criticalBelow: 35.1, lowBelow: 36.1, highAbove: 37.9, criticalAbove: null },
  resp: { criticalBelow: 10, lowBelow: 12, highAbove: 20, criticalAbove: 28 },
  glucose: { criticalBelow: 54, lowBelow: 70, highAbove: 250, criticalAbove: 300 },
  weight: { criticalBelow: null, lowBelow: null, highAbove: null, criticalAbove: null },
};
