// Synthesizes mobile/assets/alarm.wav: a repeated bell arpeggio whose volume rises.
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'mobile/assets/alarm.wav';
/** iOS plays its default sound in place of one that lasts 30 seconds or more. */
const DURATION_SECONDS = 28;
const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;
const WAV_HEADER_BYTES = 44;

const PHRASE_SECONDS = 2;
const NOTE_INTERVAL_SECONDS = 0.16;
/** G5, B5, D6 and G6, twice. A phone's speaker is loudest in this range. */
const NOTE_FREQUENCIES_HZ = [784, 988, 1175, 1568, 784, 988, 1175, 1568];
const ATTACK_SECONDS = 0.005;
const DECAY_PER_SECOND = 7;
const INITIAL_GAIN = 0.5;
const CRESCENDO_SECONDS = 8;

function computeNoteAmplitude(frequencyHz, elapsedSeconds) {
  if (elapsedSeconds < 0) return 0;
  const attack = Math.min(1, elapsedSeconds / ATTACK_SECONDS);
  const decay = Math.exp(-DECAY_PER_SECOND * elapsedSeconds);
  const phase = 2 * Math.PI * frequencyHz * elapsedSeconds;
  return attack * decay * (Math.sin(phase) + 0.3 * Math.sin(2 * phase));
}

function computeAmplitude(seconds) {
  const phraseSeconds = seconds % PHRASE_SECONDS;
  const noteAmplitudes = NOTE_FREQUENCIES_HZ.map((frequencyHz, index) =>
    computeNoteAmplitude(frequencyHz, phraseSeconds - index * NOTE_INTERVAL_SECONDS),
  );
  const gain = Math.min(1, INITIAL_GAIN + ((1 - INITIAL_GAIN) * seconds) / CRESCENDO_SECONDS);
  return gain * noteAmplitudes.reduce((sum, amplitude) => sum + amplitude);
}

/** Returns a mono, 16-bit PCM file that is normalized to the peak of `amplitudes`. */
function encodeWav(amplitudes) {
  const dataBytes = amplitudes.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // Linear PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  const peak = amplitudes.reduce((maximum, amplitude) => Math.max(maximum, Math.abs(amplitude)), 0);
  amplitudes.forEach((amplitude, index) => {
    const sample = Math.round((amplitude / peak) * MAX_SAMPLE_VALUE);
    wav.writeInt16LE(sample, WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return wav;
}

const amplitudes = Array.from({ length: DURATION_SECONDS * SAMPLE_RATE_HZ }, (_, index) =>
  computeAmplitude(index / SAMPLE_RATE_HZ),
);
writeFileSync(OUTPUT_PATH, encodeWav(amplitudes));
