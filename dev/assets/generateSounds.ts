// Writes the sounds in apps/mobile/assets as 16-bit mono PCM. The chime is three rising bell notes.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../apps/mobile/assets/sounds');
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const DURATION_SEC = 1;
const ATTACK_SEC = 0.004;
const FADE_OUT_SEC = 0.15;
const PEAK_AMPLITUDE = 0.9 * 0x7fff;

// C6, E6 and G6: phone speakers are loud in this range, and music masks it least.
const NOTES = [
  { startSec: 0, frequencyHz: 1046.5, decaySec: 0.12 },
  { startSec: 0.16, frequencyHz: 1318.5, decaySec: 0.12 },
  { startSec: 0.32, frequencyHz: 1568, decaySec: 0.3 },
];
const HARMONIC_GAINS = [1, 0.4, 0.15];

function computeSample(timeSec: number): number {
  let sample = 0;
  for (const { startSec, frequencyHz, decaySec } of NOTES) {
    const elapsedSec = timeSec - startSec;
    if (elapsedSec < 0) continue;
    const envelope = Math.min(1, elapsedSec / ATTACK_SEC) * Math.exp(-elapsedSec / decaySec);
    for (const [index, gain] of HARMONIC_GAINS.entries()) {
      sample += envelope * gain * Math.sin(2 * Math.PI * frequencyHz * (index + 1) * elapsedSec);
    }
  }
  return sample * Math.min(1, (DURATION_SEC - timeSec) / FADE_OUT_SEC);
}

function encodeWavHeader(dataByteCount: number): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size.
  header.writeUInt16LE(1, 20); // PCM.
  header.writeUInt16LE(1, 22); // Channel count.
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

function synthesizeChime(): Buffer {
  const samples = Array.from({ length: SAMPLE_RATE_HZ * DURATION_SEC }, (_, index) =>
    computeSample(index / SAMPLE_RATE_HZ),
  );
  const scale = PEAK_AMPLITUDE / Math.max(...samples.map(Math.abs));
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  for (const [index, sample] of samples.entries()) {
    data.writeInt16LE(Math.round(sample * scale), index * BYTES_PER_SAMPLE);
  }
  return data;
}

function writeWavFile(relativePath: string, data: Buffer): void {
  const contents = Buffer.concat([encodeWavHeader(data.length), data]);
  writeFileSync(path.join(OUTPUT_DIRECTORY, relativePath), contents);
}

const chime = synthesizeChime();
writeWavFile('rest-end.wav', chime);
// The system plays notification sounds from native resources, whose names cannot have a hyphen.
writeWavFile('notification/chime.wav', chime);
writeWavFile('notification/silence.wav', Buffer.alloc((SAMPLE_RATE_HZ / 2) * BYTES_PER_SAMPLE));
