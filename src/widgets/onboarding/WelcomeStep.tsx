import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Button } from '../../shared/ui/Button';
import { ChipRow } from '../../shared/ui/layout';
import { ReminderOptIn } from '../reminders/ReminderOptIn';
import { OnboardingLayout } from './OnboardingLayout';
import { StepSection } from './StepSection';

type WelcomeStepProps = { onContinue: () => void };

export const WelcomeStep = ({ onContinue }: WelcomeStepProps): ReactNode => {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const actions = (
    <>
      <Button
        variant="primary"
        label={t('onboarding.continue')}
        onPress={onContinue}
      />
      <Button
        variant="link"
        label={t('backup.restore.title')}
        onPress={() => navigation.navigate('Restore')}
      />
    </>
  );
  return (
    <OnboardingLayout actions={actions}>
      <StepSection
        title={t('onboarding.privacyTitle')}
        message={t('onboarding.privacyMessage')}
      >
        <ChipRow style={styles.links}>
          <Button
            variant="link"
            label={t('settings.dataStatement.title')}
            onPress={() => navigation.navigate('DataStatement')}
          />
          <Button
            variant="link"
            label={t('settings.terms.title')}
            onPress={() => navigation.navigate('Terms')}
          />
        </ChipRow>
      </StepSection>
      <StepSection
        title={t('onboarding.remindersTitle')}
        message={t('onboarding.remindersMessage')}
      >
        <ReminderOptIn />
      </StepSection>
    </OnboardingLayout>
  );
};

const styles = StyleSheet.create({ links: { columnGap: 24 } });
