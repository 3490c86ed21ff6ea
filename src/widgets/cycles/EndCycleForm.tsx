import { useState, type ReactNode } from 'react';
import { getCycleRange } from '../../domain/cycles/cycleDay';
import { findCycleError } from '../../domain/cycles/cycleValidation';
import type { Visit } from '../../domain/records/visit';
import { useToday } from '../../features/clock/useClock';
import { saveCycle } from '../../features/cycles/cycleActions';
import type { CycleDetail } from '../../features/cycles/cycleDetail';
import { useCycleAction } from '../../features/cycles/useCycleAction';
import { useCycleSubmission } from '../../features/cycles/useCycleSubmission';
import { useFormatter } from '../../features/localisation/useFormatter';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { CardSection } from '../../shared/ui/Card';
import { DateTimeField } from '../../shared/ui/fields/DateTimeField';
import { ContinuingMedications } from './ContinuingMedications';
import { OutcomeField } from './CycleChoiceFields';

type EndCycleFormProps = {
  detail: CycleDetail;
  onEnded: () => void;
  onOpenVisit: (visit: Visit) => void;
};

export const EndCycleForm = ({
  detail: { cycle, visits },
  onEnded,
  onOpenVisit,
}: EndCycleFormProps): ReactNode => {
  const { t } = useFormatter();
  const [endDate, setEndDate] = useState(getCycleRange(cycle, useToday()).to);
  const [outcome, setOutcome] = useState(cycle.outcome);
  const [stoppedMedicationIds, setStoppedMedicationIds] = useState<string[]>(
    [],
  );
  const runSaveCycle = useCycleAction(saveCycle);

  const endedCycle = { ...cycle, endDate, outcome };
  // Ending an open cycle only shortens it, so it cannot overlap another.
  const error = findCycleError(endedCycle, [], visits);
  const { errors, isSubmitDisabled, submitForm } = useCycleSubmission(
    error,
    async () => {
      if (await runSaveCycle({ cycle: endedCycle, stoppedMedicationIds }))
        onEnded();
    },
  );

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('cycles.field.endDate')}
        value={endDate}
        error={errors.endDate}
        onChange={setEndDate}
      />
      {error?.code === 'visitOutOfRange' && (
        <CardSection>
          <Button
            label={t('cycles.end.openVisit')}
            onPress={() => onOpenVisit(error.visit)}
          />
        </CardSection>
      )}
      <OutcomeField
        isEnded
        value={outcome}
        error={errors.outcome}
        onChange={setOutcome}
      />
      <ContinuingMedications
        stoppedIds={stoppedMedicationIds}
        onChange={setStoppedMedicationIds}
      />
      <CardSection>
        <Button
          variant="primary"
          label={t('cycles.end.title')}
          disabled={isSubmitDisabled}
          onPress={submitForm}
        />
        <AppText variant="caption" color="muted" align="center">
          {t('cycles.end.hint')}
        </AppText>
      </CardSection>
    </>
  );
};
