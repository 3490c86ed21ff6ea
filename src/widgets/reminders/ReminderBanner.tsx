import type { ReactNode } from 'react';
import { useUiState } from '../../features/store/store';
import { ReminderProblemNotice } from './ReminderProblemNotice';
import { TimeZoneNotice } from './TimeZoneNotice';

export const ReminderBanner = (): ReactNode => {
  const problem = useUiState(state => state.reminder.problem);
  return (
    <>
      {problem && <ReminderProblemNotice problem={problem} />}
      <TimeZoneNotice />
    </>
  );
};
