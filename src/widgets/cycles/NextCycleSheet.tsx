import { useState, type ReactNode } from 'react';
import { findTransitionError } from '../../domain/cycles/nextCycle';
import type { Cycle } from '../../domain/records/cycle';
import { startNextCycle } from '../../features/cycles/cycleActions';
import { formatCycleName } from '../../features/cycles/cycleWording';
import { useCycleSubmission } from '../../features/cycles/useCycleSubmission';
import { useCycleAction } from '../../features/cycles/useCycleAction';
import { useCycleStart } from '../../features/cycles/useCycleStart';
import { useFormatter } from '../../features/localisation/useFormatter';
import { shiftDate } from '../../shared/dates/localDate';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { CardSection, Divider } from '../../shared/ui/Card';
import { Sheet } from '../../shared/ui/overlays/Sheet';
import { ContinuingMedications } from './ContinuingMedications';
import { OutcomeField } from './CycleChoiceFields';
import { CycleStartFields } from './CycleStartFields';

type NextCycleFormProps = {
  openCycle: Cycle;
  onStarted: (cycleId: string) => void;
  /** Shown below the submit button. */
  footer?: ReactNode;
};

const NextCycleForm = ({
  openCycle,
  onStarted,
  footer,
}: NextCycleFormProps): ReactNode => {
  const { t, formatDate } = useFormatter();
  // After a save, openCycle becomes the new cycle while the sheet is still closing.
  const [previous] = useState(openCycle);
  const [next, setNext] = useCycleStart(previous.treatmentType);
  const [previousOutcome, setPreviousOutcome] = useState(previous.outcome);
  const [stoppedMedicationIds, setStoppedMedicationIds] = useState<string[]>(
    [],
  );
  const runStartNextCycle = useCycleAction(startNextCycle);

  const transition = { previous, previousOutcome, next };
  const { errors, isSubmitDisabled, submitForm } = useCycleSubmission(
    findTransitionError(transition),
    async () => {
      if (await runStartNextCycle({ ...transition, stoppedMedicationIds }))
        onStarted(next.id);
    },
  );

  return (
    <>
      <CycleStartFields
        value={next}
        onChange={setNext}
        startDateError={errors.startDate}
      />
      <Divider />
      {errors.startDate === undefined && (
        <CardSection>
          <AppText role="heading" weight="medium">
            {t('cycles.next.previousEnds', {
              cycle: formatCycleName(t, previous),
              date: formatDate(shiftDate(next.startDate, -1), 'dayMonth'),
            })}
          </AppText>
          <AppText variant="caption" color="muted">
            {t('cycles.next.moveHint')}
          </AppText>
        </CardSection>
      )}
      <OutcomeField
        isEnded
        value={previousOutcome}
        error={errors.outcome}
        onChange={setPreviousOutcome}
      />
      <ContinuingMedications
        stoppedIds={stoppedMedicationIds}
        onChange={setStoppedMedicationIds}
      />
      <CardSection>
        <Button
          variant="primary"
          label={t('cycles.next.title')}
          disabled={isSubmitDisabled}
          onPress={submitForm}
        />
        {footer}
      </CardSection>
    </>
  );
};

type NextCycleSheetProps = NextCycleFormProps & {
  isOpen: boolean;
  onClose: () => void;
};

export const NextCycleSheet = ({
  isOpen,
  onClose,
  ...formProps
}: NextCycleSheetProps): ReactNode => {
  const { t } = useFormatter();
  return (
    <Sheet
      title={t('cycles.next.title')}
      isOpen={isOpen}
      onClose={onClose}
      unpadded
    >
      <NextCycleForm {...formProps} />
    </Sheet>
  );
};
