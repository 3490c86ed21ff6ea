import { useState, type ReactNode } from 'react';
import { FirstCycleStep } from '../../widgets/onboarding/FirstCycleStep';
import { WelcomeStep } from '../../widgets/onboarding/WelcomeStep';

export const OnboardingScreen = (): ReactNode => {
  const [step, setStep] = useState<'welcome' | 'firstCycle'>('welcome');
  return step === 'welcome' ? (
    <WelcomeStep onContinue={() => setStep('firstCycle')} />
  ) : (
    <FirstCycleStep onBack={() => setStep('welcome')} />
  );
};
