/** The state and the actions of one student's mark while the teacher edits it. */
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createMarkSaveSchema,
  getCurrentMark,
  markEndpoints,
  type Assignment,
  type MarkSaveInput,
  type RosterEntry,
} from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useSchemaForm, type SchemaForm } from '../../hooks/use-schema-form';
import { useToast } from '../../ui';
import { useFileSelection, type FileSelection } from '../assignments/use-file-selection';
import { useRosterRefresh } from '../roster/use-roster';

type SaveCallback = () => Promise<void> | void;

export interface MarkEditor {
  form: SchemaForm<MarkSaveInput>;
  feedbackFile: FileSelection;
  hasChanges: boolean;
  saveDraft: () => void;
  returnMark: () => void;
  /** Saves any changes as a draft, and calls `leave` unless that fails. */
  saveBeforeLeaving: (leave: () => void) => void;
}

export function useMarkEditor(assignment: Assignment, entry: RosterEntry): MarkEditor {
  const { t } = useTranslation();
  const { api } = useAccount();
  const showToast = useToast();
  const refreshRoster = useRosterRefresh(assignment);
  const params = { assignmentId: assignment.id, studentId: entry.studentId };
  const mark = getCurrentMark(entry);
  const points = String(mark?.points ?? '');
  const comment = mark?.comment ?? '';
  const feedbackFile = useFileSelection(mark?.attachment ? [mark.attachment] : [], 1);
  const afterSave = useRef<SaveCallback>(null);
  const latestVersion = entry.versions[0]?.version ?? 0;
  // A version that arrives while the teacher is typing stays flagged until the next save.
  const markedVersion = useRef(latestVersion);

  const form = useSchemaForm<MarkSaveInput>({
    schema: createMarkSaveSchema(assignment.maxPoints),
    defaultValues: { points, comment },
    async onSubmit(values) {
      const [attachmentId] = await feedbackFile.uploadFiles();
      const body = { ...values, attachmentId, submissionVersion: markedVersion.current };
      await api.call(markEndpoints.saveMark, { params, body });
      markedVersion.current = latestVersion;
      form.reset(values, { keepValues: true });
      await afterSave.current?.();
      refreshRoster();
    },
  });
  const { reset, formState } = form;
  const hasChanges = Object.keys(formState.dirtyFields).length > 0 || feedbackFile.hasChanges;
  // The roster may have been stale when the form opened.
  useEffect(() => reset({ points, comment }, { keepDirtyValues: true }), [reset, points, comment]);

  function saveMark(callback: SaveCallback): void {
    if (form.isSubmitting) return;
    afterSave.current = callback;
    form.submit();
  }

  async function returnDraft(): Promise<void> {
    await api.call(markEndpoints.returnMarks, { params, body: { studentIds: [entry.studentId] } });
    showToast({ text: t('marks.returned', { count: 1 }) });
  }

  return {
    form,
    feedbackFile,
    hasChanges,
    saveDraft: () => saveMark(() => showToast({ text: t('marks.draftSaved') })),
    returnMark: () => saveMark(returnDraft),
    saveBeforeLeaving: leave => (hasChanges ? saveMark(leave) : leave()),
  };
}
