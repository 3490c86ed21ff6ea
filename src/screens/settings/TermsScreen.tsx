import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Card } from '../../shared/ui/Card';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScrollContent } from '../../shared/ui/screen/ScrollContent';
import { StatementSection } from '../../widgets/settings/StatementSection';

const SECTIONS = [
  { name: 'advice', icon: Stethoscope },
  { name: 'reminders', icon: Bell },
  { name: 'totals', icon: Wallet },
  { name: 'records', icon: Archive },
  { name: 'warranty', icon: FileText },
] as const;

export const TermsScreen = (): ReactNode => {
  const { t } = useFormatter();
  return (
    <Screen title={t('settings.terms.title')}>
      <ScrollContent>
        <Card>
          {SECTIONS.map(({ name, icon }) => (
            <StatementSection
              key={name}
              icon={icon}
              title={t(`settings.terms.${name}.title`)}
              body={t(`settings.terms.${name}.body`)}
            />
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
};
