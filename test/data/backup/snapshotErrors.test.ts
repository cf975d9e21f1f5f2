import { randomUUID } from 'node:crypto';

import { decodeSnapshot } from '@/data/backup/snapshotCodec';

import { readFixture } from './backupHelpers';

const SNAPSHOT_TEXT = readFixture('automatic-backup-v1.json');

function replaceText(searchText, replacementText) {
  return Buffer.from(SNAPSHOT_TEXT.replace(searchText, replacementText));
}

function corruptNameByte() {
  const bytes = Buffer.from(SNAPSHOT_TEXT);
  bytes[bytes.indexOf('Squat')] = 0xff;
  return bytes;
}

test.each([
  ['no bytes', 'incomplete', Buffer.alloc(0)],
  ['a missing end', 'incomplete', Buffer.from(SNAPSHOT_TEXT.slice(0, -40))],
  ['a missing collection', 'incomplete', replaceText('"sets"', '"sats"')],
  ['a broken reference', 'incomplete', replaceText('"id":"monday"', '"id":"mondax"')],
  ['invalid UTF-8', 'incomplete', corruptNameByte()],
  ['a newer version', 'newerVersion', replaceText('"version":1', '"version":2')],
])('an automatic backup with %s is rejected as %s', (_, code, bytes) => {
  expect(() => decodeSnapshot(bytes, randomUUID)).toThrow(expect.objectContaining({ code }));
});
