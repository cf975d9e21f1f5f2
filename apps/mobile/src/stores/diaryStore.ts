import { createStore, type StoreApi } from 'zustand';

import type { DiaryDatabase } from '@/data/storage/DiaryDatabase';
import type { DiaryChange } from '@/domain/diary/change';
import { invertChange, type Diary } from '@/domain/diary/diary';
import type { Drafts } from '@/domain/drafts';
import type { DiaryEdit, EditContext } from '@/domain/edits/edit';
import type { Id } from '@/domain/model';

type UndoStep = { type: 'edit' | 'import'; change: DiaryChange; drafts?: Drafts };

export type DiaryActions = {
  createEditContext: () => EditContext;
  /** Applies and stores the edit that `createEdit` returns, and returns it. */
  applyEdit: <Edit extends DiaryEdit>(createEdit: (context: EditContext) => Edit) => Edit;
  /** Returns false, and changes nothing, if storage cannot hold `change`. */
  applyImport: (change: DiaryChange) => boolean;
  /** Returns false, and changes nothing, if storage refuses to undo an import. */
  undoLastChange: () => boolean;
};

export type DiaryState = {
  diary: Diary;
  drafts: Drafts;
  /** The inverse of the latest change. Older ones could conflict with what came after them. */
  undoStep: UndoStep | null;
  actions: DiaryActions;
};

type DiaryStoreDependencies = {
  database: DiaryDatabase;
  createId: () => Id;
  reportFailedWrite: () => void;
};

export function createDiaryStore({
  database,
  createId,
  reportFailedWrite,
}: DiaryStoreDependencies): StoreApi<DiaryState> {
  return createStore<DiaryState>((setState, getState) => {
    function commitEdit({ change = [], drafts }: DiaryEdit, undoStep: UndoStep | null): void {
      if (change.length === 0 && !drafts) return;
      if (change.length > 0) database.stageChange(change);
      if (drafts) database.stageValue('drafts', drafts);
      if (!database.flushWrites()) reportFailedWrite();
      setState({ diary: database.getDiary(), drafts: drafts ?? getState().drafts, undoStep });
    }

    const actions: DiaryActions = {
      createEditContext() {
        const { diary, drafts } = getState();
        return { diary, drafts, now: Date.now(), createId };
      },

      applyEdit(createEdit) {
        const context = actions.createEditContext();
        const edit = createEdit(context);
        commitEdit(edit, {
          type: 'edit',
          change: invertChange(context.diary, edit.change ?? []),
          drafts: edit.drafts && context.drafts,
        });
        return edit;
      },

      applyImport(change) {
        const inverseChange = invertChange(getState().diary, change);
        if (!database.commitBulkChange(change)) return false;
        setState({
          diary: database.getDiary(),
          undoStep: { type: 'import', change: inverseChange },
        });
        return true;
      },

      undoLastChange() {
        const { undoStep } = getState();
        if (undoStep?.type === 'import') {
          if (!database.commitBulkChange(undoStep.change)) return false;
          setState({ diary: database.getDiary(), undoStep: null });
        } else if (undoStep) {
          commitEdit(undoStep, null);
        }
        return true;
      },
    };

    const { drafts } = database.initialValues;
    return { diary: database.getDiary(), drafts, undoStep: null, actions };
  });
}
