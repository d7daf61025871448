import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {RAMP_SECONDS_PRESETS} from '../src/shared/services/alarms';

// The highest partial is 3.6 kHz, so this low rate loses nothing and keeps the files small.
const SAMPLE_RATE = 8000;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32767;
const WAV_HEADER_SIZE = 44;

/** Leaves headroom for the peaks that resampling adds. */
const PEAK_AMPLITUDE = 0.9;
const INITIAL_RAMP_GAIN = 0.2;
const LOOP_SECONDS = 2;
/** iOS plays its default sound instead of a file of 30 seconds or more. */
const IOS_SOUND_SECONDS = 29;
const ATTACK_SECONDS = 0.004;
const RELEASE_SECONDS = 0.03;

/** An E major figure in the range where phone speakers are loudest. Times are seconds. */
const NOTES = [
  {frequency: 659.26, start: 0, duration: 0.18},
  {frequency: 830.61, start: 0.17, duration: 0.18},
  {frequency: 987.77, start: 0.34, duration: 0.18},
  {frequency: 1318.51, start: 0.51, duration: 0.35},
  {frequency: 987.77, start: 0.85, duration: 0.18},
  {frequency: 1318.51, start: 1.02, duration: 0.9},
];

/** The inharmonic third partial gives the timbre of a struck metal bar. */
const PARTIALS = [
  {frequencyRatio: 1, amplitude: 1, decaySeconds: 0.4},
  {frequencyRatio: 2, amplitude: 0.25, decaySeconds: 0.2},
  {frequencyRatio: 2.76, amplitude: 0.15, decaySeconds: 0.08},
];

/** Fades both ends of the interval from 0 to `duration`, because an abrupt edge clicks. */
function getEdgeGain(time: number, duration: number): number {
  return Math.max(0, Math.min(1, time / ATTACK_SECONDS, (duration - time) / RELEASE_SECONDS));
}

function getChimeSample(time: number): number {
  let sample = 0;
  for (const note of NOTES) {
    const noteTime = (time % LOOP_SECONDS) - note.start;
    const edgeGain = getEdgeGain(noteTime, note.duration);
    for (const {frequencyRatio, amplitude, decaySeconds} of PARTIALS) {
      const phase = 2 * Math.PI * note.frequency * frequencyRatio * noteTime;
      sample += edgeGain * amplitude * Math.exp(-noteTime / decaySeconds) * Math.sin(phase);
    }
  }
  return sample;
}

function getRampGain(time: number, rampSeconds: number): number {
  return INITIAL_RAMP_GAIN + (1 - INITIAL_RAMP_GAIN) * Math.min(1, time / rampSeconds);
}

function renderChime(duration: number, getGain: (time: number) => number): number[] {
  const samples = Array.from({length: duration * SAMPLE_RATE}, (_, index) => {
    const time = index / SAMPLE_RATE;
    return getChimeSample(time) * getGain(time) * getEdgeGain(time, duration);
  });
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map(sample => (sample * PEAK_AMPLITUDE) / peak);
}

/** Encodes `samples`, which are between -1 and 1, as 16-bit mono linear PCM. */
function encodeWav(samples: number[]): Buffer {
  const dataSize = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_SIZE + dataSize);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk.
  wav.writeUInt16LE(1, 20); // Linear PCM.
  wav.writeUInt16LE(1, 22); // Channel count.
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataSize, 40);
  samples.forEach((sample, index) => {
    const offset = WAV_HEADER_SIZE + index * BYTES_PER_SAMPLE;
    wav.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), offset);
  });
  return wav;
}

function writeSound(relativePath: string, samples: number[]): void {
  const filePath = path.resolve(__dirname, '..', relativePath);
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(filePath, encodeWav(samples));
}

// Android ramps the player's gain. AlarmKit cannot, so each iOS file contains its ramp.
writeSound(
  'android/app/src/main/res/raw/chime.wav',
  renderChime(LOOP_SECONDS, () => 1),
);
for (const rampSeconds of RAMP_SECONDS_PRESETS) {
  const samples = renderChime(IOS_SOUND_SECONDS, time => getRampGain(time, rampSeconds));
  writeSound(`ios/Keychime/Sounds/ramp-${rampSeconds}.wav`, samples);
}
writeSound(
  'ios/Keychime/Sounds/silence.wav',
  new Array<number>(LOOP_SECONDS * SAMPLE_RATE).fill(0),
);
