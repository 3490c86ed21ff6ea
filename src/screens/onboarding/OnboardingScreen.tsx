import type { ReactNode } from 'react';
import { useAction } from '../../features/data/useAction';
import { saveSecureSettings } from '../../features/settings/secureSettings';
import { Button } from '../../shared/ui/Button';
import { CenteredScreen } from '../../shared/ui/screen/CenteredScreen';

export const OnboardingScreen = (): ReactNode => {
  const runSaveSecureSettings = useAction(saveSecureSettings);
  return (
    <CenteredScreen>
      <Button
        label="Skip"
        onPress={() => runSaveSecureSettings({ onboarded: true })}
      />
    </CenteredScreen>
  );
};
