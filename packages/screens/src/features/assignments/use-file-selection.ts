/** The files of a form: those already stored, plus newly picked ones, up to a limit. */
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findFileError, uploadFile, type LocalFile } from '@halaqa/client';
import type { Attachment } from '@halaqa/contract';
import { useAccount, useDevice } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useLanguage } from '../../i18n/language';
import { describeFileRefusal } from '../files/file-refusal';

type SelectedFile = LocalFile | Attachment;

export interface FileSelection {
  files: SelectedFile[];
  /** Why each file of the last pick was left out. */
  refusals: string[];
  canAdd: boolean;
  hasChanges: boolean;
  currentUpload: { file: LocalFile; fraction: number } | null;
  /** True from opening a picker until its files are resized or copied, and listed. */
  isPicking: boolean;
  addPickedFiles: (pickFiles: () => Promise<LocalFile[]>) => void;
  removeFile: (file: SelectedFile) => void;
  discardChanges: () => void;
  pickDocuments: () => void;
  /** Uploads the files that are not stored yet, and resolves with the ids of all. */
  uploadFiles: () => Promise<string[]>;
}

export function getFileKey(file: SelectedFile): string {
  return 'id' in file ? file.id : file.uri;
}

export function useFileSelection(savedFiles: Attachment[], limit: number): FileSelection {
  const { t } = useTranslation();
  const language = useLanguage();
  const device = useDevice();
  const { api } = useAccount();
  const [editedFiles, setEditedFiles] = useState<SelectedFile[]>();
  const [refusals, setRefusals] = useState<string[]>([]);
  const [currentUpload, setCurrentUpload] = useState<FileSelection['currentUpload']>(null);
  const pendingSelection = useRef<Promise<SelectedFile[]>>(null);
  const uploadController = useRef<AbortController>(null);
  useEffect(() => () => uploadController.current?.abort(), []);
  const files: SelectedFile[] = editedFiles ?? savedFiles;

  /** Returns the new selection. */
  function addFiles(picked: LocalFile[]): SelectedFile[] {
    const combined = [...files, ...picked.filter(file => !findFileError(file))];
    const surplus = combined.slice(limit);
    setRefusals([
      ...picked.flatMap(file => describeFileRefusal(language, file) ?? []),
      ...surplus.map(file => t('assignments.tooManyFiles', { name: file.fileName, limit })),
    ]);
    const accepted = combined.slice(0, limit);
    setEditedFiles(accepted);
    return accepted;
  }

  async function uploadFiles(): Promise<string[]> {
    uploadController.current = new AbortController();
    const { signal } = uploadController.current;
    const storedFiles = [...((await pendingSelection.current) ?? files)];
    try {
      for (const [index, file] of storedFiles.entries()) {
        if ('id' in file) continue;
        const onProgress = (fraction: number): void => setCurrentUpload({ file, fraction });
        onProgress(0);
        const options = { purpose: 'file', signal, onProgress } as const;
        storedFiles[index] = await uploadFile(api, device.files, file, options);
        // A retry after a later failure then skips this file.
        setEditedFiles([...storedFiles]);
      }
    } finally {
      setCurrentUpload(null);
    }
    return storedFiles.map(getFileKey);
  }

  // `files` is still current afterwards, because the list cannot be edited while this is pending.
  const pick = useAction((pickFiles: () => Promise<LocalFile[]>) => {
    pendingSelection.current = pickFiles().then(addFiles);
    return pendingSelection.current.finally(() => (pendingSelection.current = null));
  });

  return {
    files,
    refusals,
    canAdd: files.length < limit && !currentUpload,
    hasChanges: files.map(getFileKey).join() !== savedFiles.map(getFileKey).join(),
    currentUpload,
    isPicking: pick.isPending,
    addPickedFiles: pick.run,
    removeFile(file) {
      setRefusals([]);
      setEditedFiles(files.filter(other => other !== file));
    },
    discardChanges() {
      setRefusals([]);
      setEditedFiles(undefined);
    },
    pickDocuments: () => pick.run(() => device.pickDocuments({ multiple: limit > 1 })),
    uploadFiles,
  };
}
