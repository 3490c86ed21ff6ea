import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useDraftAutosave } from '../../features/visits/useDraftAutosave';
import {
  useDeleteVisit,
  useSaveVisit,
} from '../../features/visits/useVisitCommands';
import {
  useVisitForm,
  useVisitPlacements,
} from '../../features/visits/VisitFormContext';
import { createVisitDraft } from '../../features/visits/visitDrafts';
import { Button } from '../../shared/ui/Button';
import { DeleteCard } from '../../shared/ui/DeleteRow';
import { Notice } from '../../shared/ui/Notice';
import { useDiscardConfirmation } from '../../shared/ui/overlays/useDiscardConfirmation';
import { FormContent } from '../../shared/ui/screen/FormContent';
import { useUnsavedChangesGuard } from '../../shared/ui/screen/useUnsavedChangesGuard';
import { VisitFields } from './VisitFields';

type VisitFormProps = { onDraftDiscarded: () => void };

export const VisitForm = ({ onDraftDiscarded }: VisitFormProps): ReactNode => {
  const { t } = useFormatter();
  const { form, stored, draft, initialValues, originCycleId } = useVisitForm();
  const { isSubmitted, errors } = useFormState({
    control: form.control,
  });
  const hasChanges = useWatch({
    control: form.control,
    compute: values =>
      createVisitDraft(stored?.visit.id, values, initialValues) !== null,
  });
  const placements = useVisitPlacements();
  const { runFinalCommit, discardDraft } = useDraftAutosave();
  const { closeForm } = useUnsavedChangesGuard(
    hasChanges || draft !== null,
    discardDraft,
  );
  const confirmDiscard = useDiscardConfirmation();
  const saveVisit = useSaveVisit(originCycleId);
  const deleteVisit = useDeleteVisit();

  const hasFieldError = Object.keys(errors).length > 0;
  const hasPlacementError = Boolean(
    placements.visit.error ?? placements.appointment?.error,
  );

  const commitAndClose = async (
    commit: () => Promise<boolean>,
  ): Promise<void> => {
    if (await runFinalCommit(commit)) closeForm();
  };

  const restartForm = async (): Promise<void> => {
    if ((await confirmDiscard()) && (await discardDraft())) onDraftDiscarded();
  };

  return (
    <FormContent
      onSubmit={form.handleSubmit(visit =>
        commitAndClose(() => saveVisit(visit)),
      )}
      submitDisabled={hasFieldError || hasPlacementError}
      submitError={
        isSubmitted && hasFieldError ? t('visits.checkFields') : undefined
      }
    >
      {draft && (
        <Notice message={t('visits.draft.restored')} style={styles.notice}>
          <Button
            variant="link"
            label={t('visits.draft.startAgain')}
            onPress={restartForm}
          />
        </Notice>
      )}
      <VisitFields />
      {stored && (
        <DeleteCard
          label={t('visits.delete.button')}
          onPress={() => commitAndClose(() => deleteVisit(stored))}
        />
      )}
    </FormContent>
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: 12, paddingBottom: 4 },
});
