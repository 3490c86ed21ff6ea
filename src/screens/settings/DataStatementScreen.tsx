import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Card } from '../../shared/ui/Card';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScrollContent } from '../../shared/ui/screen/ScrollContent';
import { StatementSection } from '../../widgets/settings/StatementSection';

const SECTION_ICONS = {
  device: Smartphone,
  cloud: CloudOff,
  sharedText: Send,
  csvExports: FileSpreadsheet,
  backups: Archive,
  appLock: LockKeyhole,
  notifications: Bell,
  deletion: Trash,
};

const GROUPS = [
  { name: 'storage', sections: ['device', 'cloud'] },
  { name: 'exports', sections: ['sharedText', 'csvExports', 'backups'] },
  { name: 'controls', sections: ['appLock', 'notifications', 'deletion'] },
] as const;

export const DataStatementScreen = (): ReactNode => {
  const { t } = useFormatter();
  return (
    <Screen title={t('settings.dataStatement.title')}>
      <ScrollContent>
        {GROUPS.map(({ name, sections }) => (
          <Card key={name} caption={t(`settings.dataStatement.groups.${name}`)}>
            {sections.map(section => (
              <StatementSection
                key={section}
                icon={SECTION_ICONS[section]}
                title={t(`settings.dataStatement.${section}.title`)}
                body={t(`settings.dataStatement.${section}.body`)}
              />
            ))}
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
};
