import type { Diary } from '@/domain/diary/diary';
import { listVisibleRows } from '@/domain/diary/visibleRows';
import type { LocalDate, Timestamp } from '@/domain/model';
import type { Settings } from '@/domain/settings';
import type { BackupFileService } from '@/services/files';

import { encodeSnapshot } from './snapshotCodec';

const BACKUP_REASONS = ['daily', 'import', 'restore', 'recovery'] as const;
const MAX_COUNTS = { daily: 3, import: 2, restore: 2, recovery: 1 };
// Android drops an app from the system backup above 25 MB, and the store can take 16 MB of that.
const MAX_TOTAL_BYTE_COUNT = 8 * 1024 * 1024;
const MIN_KEPT_COUNT = 2;

export type BackupReason = (typeof BACKUP_REASONS)[number];

export type AutomaticBackup = {
  fileName: string;
  byteCount: number;
  reason: BackupReason;
  createdAt: Timestamp;
  workoutCount: number;
  /** Empty if there is no workout. */
  lastWorkoutDate: LocalDate;
};

type BackupRequest = {
  diary: Diary;
  settings: Settings;
  reason: BackupReason;
  now: Timestamp;
  /** The import or restore that the backup precedes. If it throws, the backups stay as they were. */
  commitChange?: () => void;
};

/** Newest first. Everything that it returns comes from file names, so no file is read. */
export async function listAutomaticBackups(files: BackupFileService): Promise<AutomaticBackup[]> {
  const backups = (await files.listFiles()).flatMap(({ name: fileName, byteCount }) => {
    const [, prefix, createdAt, workoutCount, lastWorkoutDate = ''] =
      /^([a-z]+)_(\d+)_(\d+)_([\d-]*)\.json$/.exec(fileName) ?? [];
    const reason = BACKUP_REASONS.find(candidate => candidate === prefix);
    if (!reason) return [];
    return {
      fileName,
      byteCount,
      reason,
      createdAt: Number(createdAt),
      workoutCount: Number(workoutCount),
      lastWorkoutDate,
    };
  });
  return backups.sort((first, second) => second.createdAt - first.createdAt);
}

function shouldKeepBackup(
  backup: AutomaticBackup,
  newerBackups: readonly AutomaticBackup[],
): boolean {
  const totalByteCount = newerBackups.reduce(
    (sum, { byteCount }) => sum + byteCount,
    backup.byteCount,
  );
  if (totalByteCount > MAX_TOTAL_BYTE_COUNT && newerBackups.length >= MIN_KEPT_COUNT) return false;

  const peers = newerBackups.filter(({ reason }) => reason === backup.reason);
  const isSuperseded =
    backup.reason === 'daily' &&
    peers.some(peer => peer.lastWorkoutDate === backup.lastWorkoutDate);
  return !isSuperseded && peers.length < MAX_COUNTS[backup.reason];
}

/** Writes a backup, and only then deletes those that it makes surplus. */
export async function writeAutomaticBackup(
  files: BackupFileService,
  { diary, settings, reason, now, commitChange }: BackupRequest,
): Promise<void> {
  const { workoutDates } = diary;
  const fileName = `${reason}_${now}_${workoutDates.length}_${workoutDates.at(-1) ?? ''}.json`;
  await files.writeFile(fileName, encodeSnapshot({ rows: listVisibleRows(diary), settings }));
  try {
    commitChange?.();
  } catch (error) {
    await files.deleteFile(fileName);
    throw error;
  }
  // Surplus files do no harm, and the next backup deletes them.
  await deleteSurplusBackups(files, fileName).catch(() => undefined);
}

/** Always keeps `fileName`, even if a clock that was set back makes it look old. */
async function deleteSurplusBackups(files: BackupFileService, fileName: string): Promise<void> {
  const backups = await listAutomaticBackups(files);
  const keptBackups = backups.filter(backup => backup.fileName === fileName);
  for (const backup of backups.filter(candidate => candidate.fileName !== fileName)) {
    if (shouldKeepBackup(backup, keptBackups)) keptBackups.push(backup);
    else await files.deleteFile(backup.fileName);
  }
}

/** Takes a daily backup out of the daily rotation, where a diary that lost data would replace it. */
export async function preserveBackup(
  files: BackupFileService,
  { fileName, reason }: AutomaticBackup,
): Promise<void> {
  if (reason !== 'daily') return;
  await files.writeFile(fileName.replace(reason, 'recovery'), await files.readFile(fileName));
  await files.deleteFile(fileName);
}
