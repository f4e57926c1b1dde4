import { createStore, useStore } from 'zustand';

import type { TravelDocument } from '../../domain/documents/document';
import { type DocumentDraft, addDraftAttachments, getInitialFields } from '../../domain/documents/document-draft';
import { type Application, defineSingleton, useApplication } from '../application';
import {
  deleteDraftFiles,
  deleteUnreferencedDraftFiles,
  getDraftQueue,
  getFormFile,
  readDrafts,
  writeDraft,
} from './draft-files';
import { type RejectedFile, stagePickedFiles } from './stage-picked-files';

const getRestoredDraftStore = defineSingleton(() => createStore<readonly DocumentDraft[]>(() => []));

export function useRestoredDraft(draftId: string | undefined): DocumentDraft | undefined {
  return useStore(getRestoredDraftStore(useApplication()), (drafts) => drafts.find(({ id }) => id === draftId));
}

export function createDraft({ services }: Application, storedDocument?: TravelDocument): DocumentDraft {
  return {
    id: services.cryptography.generateId(),
    documentId: storedDocument?.id ?? services.cryptography.generateId(),
    createdAt: services.clock.getTimestamp(),
    fields: getInitialFields(storedDocument),
    addedAttachments: [],
    removedAttachmentIds: [],
  };
}

/** Queues a `task` whose failure must not interrupt editing. Files that it leaves are deleted at the next launch. */
function runBestEffort(application: Application, task: () => Promise<void>): Promise<void> {
  return getDraftQueue(application)(task).catch(() => undefined);
}

export function persistDraft(application: Application, draft: DocumentDraft): Promise<void> {
  return runBestEffort(application, () => writeDraft(application.services.fileStorage, draft));
}

/**
 * Persists the result of `getUnsavedDraft` whenever the app leaves the foreground, where the system can end the
 * process. Returns the function to call when the editor unmounts, which deletes the files of the draft.
 */
export function watchDraft(
  application: Application,
  draftId: string,
  getUnsavedDraft: () => DocumentDraft | null,
): () => void {
  const { appLifecycle, fileStorage } = application.services;
  const unsubscribe = appLifecycle.subscribe((state) => {
    if (state === 'active') return;
    const draft = getUnsavedDraft();
    if (draft) void persistDraft(application, draft);
    else void runBestEffort(application, () => fileStorage.deleteFile(getFormFile(draftId)));
  });
  return () => {
    unsubscribe();
    // An unmount in the background means that Android destroyed the activity, not that the user left the editor.
    if (appLifecycle.getState() === 'background' && getUnsavedDraft()) return;
    getRestoredDraftStore(application).setState((drafts) => drafts.filter(({ id }) => id !== draftId), true);
    void runBestEffort(application, () => deleteDraftFiles(fileStorage, draftId));
  };
}

interface RestoredDrafts {
  /** In navigation stack order. */
  drafts: DocumentDraft[];
  rejectedFiles: RejectedFile[];
}

/**
 * Loads the drafts of the previous launch and adds the photos of an interrupted picker to the topmost one. Then it
 * deletes all other draft files and the picker caches.
 */
export function restoreDrafts(application: Application): Promise<RestoredDrafts> {
  const { fileStorage, pickers } = application.services;
  return getDraftQueue(application)(async () => {
    const drafts = await readDrafts(fileStorage);
    const rejectedFiles: RejectedFile[] = [];
    const topmostDraft = drafts.pop();
    if (topmostDraft) {
      // The form is restored even when the picker cannot read its photo.
      const pendingPhotos = await pickers.getPendingPhotos().catch(() => []);
      const result = await stagePickedFiles(application, topmostDraft, pendingPhotos);
      drafts.push(addDraftAttachments(topmostDraft, result.attachments));
      rejectedFiles.push(...result.rejectedFiles);
    }
    await Promise.allSettled([
      ...drafts.map((draft) => writeDraft(fileStorage, draft)),
      deleteUnreferencedDraftFiles(fileStorage, drafts),
      fileStorage.clearCaches(),
    ]);
    getRestoredDraftStore(application).setState(drafts, true);
    return { drafts, rejectedFiles };
  });
}
