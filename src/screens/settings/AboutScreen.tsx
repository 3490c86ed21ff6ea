import type { ReactNode } from 'react';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScrollContent } from '../../shared/ui/screen/ScrollContent';
import { AppIdentityCard } from '../../widgets/about/AppIdentityCard';
import { LicencesCard } from '../../widgets/about/LicencesCard';

export const AboutScreen = (): ReactNode => {
  const { t } = useFormatter();
  return (
    <Screen title={t('about.title')}>
      <ScrollContent>
        <AppIdentityCard />
        <LicencesCard />
      </ScrollContent>
    </Screen>
  );
};
