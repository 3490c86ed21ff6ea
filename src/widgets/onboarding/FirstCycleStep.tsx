import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useCycleStart } from '../../features/cycles/useCycleStart';
import { useAction } from '../../features/data/useAction';
import { useFormatter } from '../../features/localisation/useFormatter';
import { completeOnboarding } from '../../features/onboarding/completeOnboarding';
import { Button } from '../../shared/ui/Button';
import { interceptBackButton } from '../../shared/ui/interceptBackButton';
import { CycleStartFields } from '../cycles/CycleStartFields';
import { OnboardingLayout } from './OnboardingLayout';
import { StepSection } from './StepSection';

type FirstCycleStepProps = { onBack: () => void };

export const FirstCycleStep = ({ onBack }: FirstCycleStepProps): ReactNode => {
  const { t } = useFormatter();
  const [firstCycle, setFirstCycle] = useCycleStart();
  const runCompleteOnboarding = useAction(completeOnboarding);

  // Both steps share one route, so Android's back button would otherwise leave the app.
  useFocusEffect(useCallback(() => interceptBackButton(onBack), [onBack]));

  const actions = (
    <>
      <Button
        variant="primary"
        label={t('cycles.startFirst')}
        onPress={() => runCompleteOnboarding(firstCycle)}
      />
      <Button
        variant="link"
        label={t('onboarding.skipCycle')}
        onPress={() => runCompleteOnboarding(null)}
      />
    </>
  );
  return (
    <OnboardingLayout onBack={onBack} actions={actions}>
      <StepSection
        title={t('onboarding.cycleTitle')}
        message={t('onboarding.cycleMessage')}
      />
      <CycleStartFields value={firstCycle} onChange={setFirstCycle} />
    </OnboardingLayout>
  );
};
