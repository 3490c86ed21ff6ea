import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getPeriodRange } from '../../domain/costs/period';
import { useToday } from '../../features/clock/useClock';
import type { CostReport } from '../../features/costs/costReport';
import { formatPeriodTitle } from '../../features/costs/costWording';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import { readExpenseFile } from '../../features/paperwork/expenseFile';
import { useSaveFile } from '../../features/paperwork/useSaveFile';
import { useColors } from '../../shared/theme/theme';
import { Button } from '../../shared/ui/Button';
import { Divider } from '../../shared/ui/Card';
import { IconButton } from '../../shared/ui/IconButton';
import { ListRow } from '../../shared/ui/ListRow';
import { Sheet } from '../../shared/ui/overlays/Sheet';
import { useStackedLayout } from '../../shared/ui/viewPlatform';

type PaperworkMenuProps = { report: CostReport };

export const PaperworkMenu = ({
  report: { period, expenses },
}: PaperworkMenuProps): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const today = useToday();
  const colors = useColors();
  const { isSaving, saveFile } = useSaveFile();
  const isTextLarge = useStackedLayout();
  const [isOpen, setIsOpen] = useState(false);
  const closeAndRun = (command: () => void) => (): void => {
    setIsOpen(false);
    command();
  };
  return (
    <>
      {isSaving && (
        <ActivityIndicator
          aria-label={t('paperwork.file.saveCosts')}
          color={colors.accent}
        />
      )}
      {isTextLarge ? (
        <IconButton
          icon={FileText}
          label={t('paperwork.title')}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Button
          variant="link"
          label={t('paperwork.title')}
          style={styles.button}
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet
        unpadded
        title={t('paperwork.title')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <ListRow
          icon={HandCoins}
          title={t('paperwork.subsidy.title')}
          description={t('paperwork.subsidy.description')}
          onPress={closeAndRun(() =>
            navigation.navigate('SubsidySheet', { period }),
          )}
        />
        <Divider />
        <ListRow
          icon={Landmark}
          title={t('paperwork.tax.title')}
          description={t('paperwork.tax.description')}
          onPress={closeAndRun(() =>
            navigation.navigate('TaxSheet', {
              date: getPeriodRange(period, today).from,
            }),
          )}
        />
        {expenses.length > 0 && (
          <>
            <Divider />
            <ListRow
              icon={FileDown}
              title={t('paperwork.file.saveCosts')}
              description={joinParts(
                formatPeriodTitle(formatter, period),
                t('paperwork.costCount', { count: expenses.length }),
              )}
              onPress={closeAndRun(() =>
                saveFile(tables => readExpenseFile(tables, formatter, period)),
              )}
            />
          </>
        )}
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({ button: { paddingHorizontal: 8 } });
