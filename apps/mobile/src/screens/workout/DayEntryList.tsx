import { RowGroup } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from '@/components/EntryRow';
import { createDeleteAction, createMoveActions } from '@/components/menus/commonActions';
import { MoreButton } from '@/components/menus/MoreButton';
import { useOfferUndo } from '@/components/useOfferUndo';
import type { DayEntry } from '@/domain/drafts';
import { deleteEntry, reorderEntries } from '@/domain/edits/entries';
import type { Exercise, LocalDate, StrengthSet } from '@/domain/model';
import { moveItem } from '@/domain/ordering';
import { useDiaryActions } from '@/stores/diaryHooks';

type DayEntryListProps = {
  date: LocalDate;
  dayEntries: readonly DayEntry[];
  records: readonly StrengthSet[];
};

export function DayEntryList({ date, dayEntries, records }: DayEntryListProps): ReactNode {
  const { t } = useTranslation();
  const { applyEdit } = useDiaryActions();
  const offerUndo = useOfferUndo();

  function moveEntry(fromIndex: number, toIndex: number): void {
    const exerciseIds = moveItem(dayEntries, fromIndex, toIndex).map(({ exercise }) => exercise.id);
    applyEdit(context => reorderEntries(context, date, exerciseIds));
  }

  function removeEntry({ id: exerciseId, name }: Exercise): void {
    applyEdit(context => deleteEntry(context, { date, exerciseId }));
    offerUndo(t('common.removed', { name }));
  }

  return (
    <RowGroup>
      {dayEntries.map((dayEntry, index) => (
        <EntryRow
          key={dayEntry.exercise.id}
          date={date}
          dayEntry={dayEntry}
          dayRecords={records}
          action={
            <MoreButton
              title={dayEntry.exercise.name}
              actions={[
                ...createMoveActions(t, { index, itemCount: dayEntries.length, onMove: moveEntry }),
                createDeleteAction(t('common.remove'), () => removeEntry(dayEntry.exercise)),
              ]}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
