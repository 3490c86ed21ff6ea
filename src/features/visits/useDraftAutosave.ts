import { useEffect, useRef } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useDataAccess } from '../data/DataContext';
import { useAction } from '../data/useAction';
import { useVisitForm } from './VisitFormContext';
import {
  createVisitDraft,
  deleteVisitDraft,
  saveVisitDraft,
} from './visitDrafts';

const DEBOUNCE_MS = 400;

type DraftAutosave = {
  /**
   * Suspends draft writes while `commit` runs. They resume only if it resolves to false,
   * so that a draft removed by `commit` is never written again. A concurrent call resolves to false.
   */
  runFinalCommit: (commit: () => Promise<boolean>) => Promise<boolean>;
  discardDraft: () => Promise<boolean>;
};

/** Stores the form's values after a pause in editing, and when the app leaves the foreground. */
export const useDraftAutosave = (): DraftAutosave => {
  const { form, stored, initialValues } = useVisitForm();
  const { actionQueue } = useDataAccess();
  const { lifecycle } = useServices();
  const runDelete = useAction(deleteVisitDraft);
  const visitId = stored?.visit.id;
  const isSuspended = useRef(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let hasUnwrittenChanges = false;

    const writeDraft = (): void => {
      clearTimeout(timer);
      if (!hasUnwrittenChanges || isSuspended.current) return;
      hasUnwrittenChanges = false;
      const draft = createVisitDraft(visitId, form.getValues(), initialValues);
      const write = draft
        ? actionQueue.runAction(saveVisitDraft, draft)
        : actionQueue.runAction(deleteVisitDraft, visitId);
      // The user did not ask for this write, so a failure is retried later instead of reported.
      write.catch(() => {
        hasUnwrittenChanges = true;
      });
    };

    const unsubscribeFromLifecycle = lifecycle.subscribe(writeDraft);
    const unsubscribeFromForm = form.subscribe({
      formState: { values: true },
      callback: () => {
        hasUnwrittenChanges = true;
        clearTimeout(timer);
        timer = setTimeout(writeDraft, DEBOUNCE_MS);
      },
    });
    return () => {
      unsubscribeFromLifecycle();
      unsubscribeFromForm();
      // A rendering error unmounts the form without a save or a discard.
      writeDraft();
    };
  }, [actionQueue, form, initialValues, lifecycle, visitId]);

  const runFinalCommit: DraftAutosave['runFinalCommit'] = async commit => {
    if (isSuspended.current) return false;
    isSuspended.current = true;
    isSuspended.current = await commit();
    return isSuspended.current;
  };

  return {
    runFinalCommit,
    discardDraft: () =>
      runFinalCommit(async () => (await runDelete(visitId)).succeeded),
  };
};
