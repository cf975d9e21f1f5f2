import { openDrawerItem, pressButton, waitForTask } from './userActions';
import type { FakeServices } from '../fakes/createFakeServices';

/** Presses each button in turn, and lets the task that it starts finish. */
export async function pressTaskButton(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
    await waitForTask();
  }
}

/** Starts on Settings. Returns the file that reaches the share sheet. */
export async function exportFile({ files }: FakeServices, formatLabel: string) {
  await pressTaskButton('Export', formatLabel);
  return files.shareTextFile.mock.lastCall[0];
}

/** Starts on Settings. */
export function deleteAllData() {
  return pressTaskButton('Delete all data', 'Delete');
}

/** Starts on any drawer screen, and answers the system's file picker with `pickResult`. */
export async function answerFilePicker({ files }: FakeServices, pickResult: object) {
  files.pickFile.mockResolvedValueOnce(pickResult);
  await openDrawerItem('Settings');
  await pressTaskButton('Import or restore', 'Choose a file');
}

export function pickFile(services: FakeServices, text: string, encoding: BufferEncoding = 'utf8') {
  const bytes = Uint8Array.from(Buffer.from(text, encoding));
  return answerFilePicker(services, { status: 'picked', name: 'picked-file', bytes });
}
