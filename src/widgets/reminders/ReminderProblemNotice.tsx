import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { ReminderProblem } from '../../features/reminders/reminderProblem';
import { useResolveReminderProblem } from '../../features/reminders/useResolveReminderProblem';
import { Button } from '../../shared/ui/Button';
import { Notice } from '../../shared/ui/Notice';

const PROBLEM_ICONS = {
  permissionNotRequested: Bell,
  permissionDenied: BellOff,
  channelBlocked: BellOff,
  inexactAlarms: AlarmClock,
  schedulingFailed: CircleAlert,
};

type ReminderProblemNoticeProps = { problem: ReminderProblem };

export const ReminderProblemNotice = ({
  problem,
}: ReminderProblemNoticeProps): ReactNode => {
  const { t } = useFormatter();
  const resolveProblem = useResolveReminderProblem();
  return (
    <Notice
      variant="caution"
      icon={PROBLEM_ICONS[problem]}
      title={t(`reminders.problem.${problem}.title`)}
      message={t(`reminders.problem.${problem}.message`)}
    >
      <Button
        variant="link"
        label={t(`reminders.problem.${problem}.button`)}
        onPress={() => resolveProblem(problem)}
      />
    </Notice>
  );
};
