import { DAY_MS, MINUTE_MS } from '../../shared/dates/localDate';
import {
  getLastRingTime,
  listCourseCandidates,
  MAX_TRIGGER_COUNT,
  type CourseCandidates,
} from './courseCandidates';
import { getRetryTime, type OverdueReminder } from './overdueReminders';
import {
  createAppointmentReminder,
  sortByDueTime,
  type DoseReminder,
  type Reminder,
  type ReminderRecords,
} from './reminder';

const NEAR_TERM_MS = 4 * DAY_MS;
/** The expiry notice follows the last correct ring, when the user is awake and has the most time to act. */
const NOTICE_DELAY_MS = MINUTE_MS;

const getCourseEndTime = ({ repeats }: CourseCandidates): number =>
  Math.max(...repeats.map(({ reminder }) => getLastRingTime(reminder)));

/** The course's repeats, and the one-shots that they do not replace. */
const listWithRepeats = ({
  oneShots,
  repeats,
}: CourseCandidates): DoseReminder[] => {
  const replaced = new Set(repeats.flatMap(repeat => repeat.oneShots));
  return [
    ...repeats.map(({ reminder }) => reminder),
    ...oneShots.filter(oneShot => !replaced.has(oneShot)),
  ];
};

const isRecurringDose = (reminder: Reminder): boolean =>
  'dose' in reminder && reminder.dose.medication.onceAt === null;

const addSoonest = (
  plan: Set<Reminder>,
  candidates: readonly Reminder[],
  capacity: number,
): void => {
  for (const reminder of sortByDueTime(candidates)) {
    if (plan.size < capacity) plan.add(reminder);
  }
};

/** Replaces repeats that have an end with one-shots, soonest end first, while the rest of a course fits. */
const expandEndingRepeats = (
  plan: Set<Reminder>,
  courses: readonly CourseCandidates[],
  capacity: number,
): void => {
  const endingCourses = courses
    .filter(
      ({ isTruncated, repeats }) =>
        !isTruncated && repeats.some(({ reminder }) => plan.has(reminder)),
    )
    .sort(
      (first, second) => getCourseEndTime(first) - getCourseEndTime(second),
    );
  for (const { repeats } of endingCourses) {
    const oneShots = repeats.flatMap(repeat => repeat.oneShots);
    if (plan.size - repeats.length + oneShots.length > capacity) return;
    repeats.forEach(({ reminder }) => plan.delete(reminder));
    oneShots.forEach(oneShot => plan.add(oneShot));
  }
};

/** When to warn that some of `candidates` did not fit: after the last that did, and no later than the first that did not. */
const getOverflowNoticeTime = (
  plan: ReadonlySet<Reminder>,
  candidates: readonly Reminder[],
): number => {
  let lastRingTime = Infinity;
  for (const reminder of sortByDueTime(candidates)) {
    if (!plan.has(reminder))
      return Math.min(lastRingTime + NOTICE_DELAY_MS, reminder.dueAt);
    lastRingTime = reminder.dueAt;
  }
  return Infinity;
};

/** When to warn that a repeat will pass its end, or that one-shots have reached the horizon. */
const getCourseNoticeTime = (
  plan: ReadonlySet<Reminder>,
  { repeats, oneShots, isTruncated }: CourseCandidates,
): number => {
  const plannedRepeats = repeats
    .map(({ reminder }) => reminder)
    .filter(reminder => plan.has(reminder));
  if (plannedRepeats.length > 0)
    return Math.min(...plannedRepeats.map(getLastRingTime)) + NOTICE_DELAY_MS;
  const lastOneShot = oneShots.at(-1);
  return isTruncated && lastOneShot
    ? lastOneShot.dueAt + NOTICE_DELAY_MS
    : Infinity;
};

/** Every trigger to schedule at `now`, soonest first. Each of `overdueReminders` occupies one more. */
export const planReminders = (
  { medications, doseLogs, plannedVisits }: ReminderRecords,
  now: Date,
  overdueReminders: readonly OverdueReminder[] = [],
): Reminder[] => {
  // One trigger is reserved for the expiry notice.
  const capacity = MAX_TRIGGER_COUNT - 1 - overdueReminders.length;
  const nearTermEnd = now.getTime() + NEAR_TERM_MS;
  const courses = medications.map(medication =>
    listCourseCandidates(medication, doseLogs, now),
  );
  const candidates = [
    ...courses.flatMap(course =>
      getCourseEndTime(course) > nearTermEnd
        ? listWithRepeats(course)
        : course.oneShots,
    ),
    ...plannedVisits
      .map(createAppointmentReminder)
      .filter(({ dueAt }) => dueAt > now.getTime()),
  ];
  const nearTerm = candidates.filter(({ dueAt }) => dueAt <= nearTermEnd);
  const oneShots = candidates.filter(({ kind }) => kind !== 'daily');

  const plan = new Set<Reminder>();
  addSoonest(plan, nearTerm, capacity);
  // Read before the expansion below, which also removes repeats from the plan.
  const nearTermNoticeTime = getOverflowNoticeTime(plan, nearTerm);
  addSoonest(
    plan,
    oneShots.filter(oneShot => !isRecurringDose(oneShot)),
    capacity,
  );
  expandEndingRepeats(plan, courses, capacity);
  addSoonest(plan, oneShots, capacity);

  const noticeTime = Math.min(
    nearTermNoticeTime,
    getOverflowNoticeTime(plan, oneShots),
    ...courses.map(course => getCourseNoticeTime(plan, course)),
    ...overdueReminders.map(getRetryTime),
  );
  if (noticeTime < Infinity)
    plan.add({ id: 'expiry', kind: 'expiry', dueAt: noticeTime });
  return sortByDueTime([...plan]);
};
