// Synthesizes assets/sounds/ringtone.wav: a marimba-like arpeggio that starts and ends in silence, so that
// it loops without a click.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 0.89 * 32_767;
const ATTACK_SEC = 0.004;
const NOTE_INTERVAL_SEC = 0.14;
const PHRASE_DURATION_SEC = 2.5;
// A notification plays its sound once, so the file lasts as long as the shortest offer. iOS allows 30 s.
const PHRASE_COUNT = 6;

// E5, G#5, B5 and E6: phone speakers are loudest in this range. Null is a rest.
const MELODY_HZ = [659.26, 830.61, 987.77, 1318.51, null, 659.26, 830.61, 987.77, 1318.51, 987.77, 1318.51];

const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decaySec: 0.16 },
  { frequencyRatio: 2, gain: 0.25, decaySec: 0.09 },
  { frequencyRatio: 4, gain: 0.12, decaySec: 0.04 },
];

function getNoteAmplitude(frequencyHz: number | null, elapsedSec: number): number {
  if (frequencyHz === null || elapsedSec < 0) return 0;
  const amplitude = PARTIALS.reduce(
    (sum, { frequencyRatio, gain, decaySec }) =>
      sum +
      gain *
        Math.exp(-elapsedSec / decaySec) *
        Math.sin(2 * Math.PI * frequencyHz * frequencyRatio * elapsedSec),
    0,
  );
  return amplitude * Math.min(1, elapsedSec / ATTACK_SEC);
}

function getPhraseAmplitude(elapsedSec: number): number {
  return MELODY_HZ.reduce<number>(
    (sum, frequencyHz, noteIndex) =>
      sum + getNoteAmplitude(frequencyHz, elapsedSec - noteIndex * NOTE_INTERVAL_SEC),
    0,
  );
}

const amplitudes = Array.from({ length: PHRASE_DURATION_SEC * SAMPLE_RATE_HZ }, (_, sampleIndex) =>
  getPhraseAmplitude(sampleIndex / SAMPLE_RATE_HZ),
);
const maxAmplitude = amplitudes.reduce((max, amplitude) => Math.max(max, Math.abs(amplitude)), 0);
const phraseSamples = amplitudes.map((amplitude) => Math.round((amplitude / maxAmplitude) * PEAK_AMPLITUDE));

const waveFile = new WaveFile();
waveFile.fromScratch(
  1,
  SAMPLE_RATE_HZ,
  '16',
  Array.from({ length: PHRASE_COUNT }, () => phraseSamples).flat(),
);
writeFileSync(path.join(__dirname, '../assets/sounds/ringtone.wav'), waveFile.toBuffer());
