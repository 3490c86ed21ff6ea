// The model lists each course's doses outright. It imports nothing from src/, so it shares no fault with the planner.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const LISTED_DAY_COUNT = 60;
/** Includes both sides of midnight and the hours that a clock change skips or repeats. */
export const DOSE_TIMES = [
  '00:00',
  '01:30',
  '02:30',
  '07:00',
  '08:00',
  '08:05',
  '13:00',
  '15:00',
  '20:00',
  '21:00',
  '21:30',
  '23:55',
];

const getNoon = date => new Date(`${date}T12:00`);

export const formatDate = instant =>
  new Date(instant - new Date(instant).getTimezoneOffset() * MINUTE_MS)
    .toISOString()
    .slice(0, 10);

export const addDays = (date, dayCount) =>
  formatDate(getNoon(date).getTime() + dayCount * DAY_MS);

export const setDoseTime = (dose, time) =>
  Object.assign(dose, {
    time,
    dueAt: new Date(`${dose.date}T${time}`).getTime(),
  });

export const setDoseLogged = (dose, isLogged) =>
  Object.assign(dose, { isLogged, snoozedUntil: 0 });

const listCourseDoses = course => {
  const doses = [];
  for (let dayIndex = 0; dayIndex < LISTED_DAY_COUNT; dayIndex++) {
    const date = addDays(course.startDate, dayIndex);
    const isDoseDay = {
      daily: true,
      once: dayIndex === 0,
      interval: dayIndex % course.intervalDays === 0,
      weekdays: course.weekdays.includes(getNoon(date).getDay()),
    }[course.frequency];
    if (!isDoseDay) continue;
    for (const { id: slotId, time } of course.slots) {
      const id = `${course.id}/${date}/${slotId}`;
      doses.push(
        setDoseTime(
          {
            id,
            course,
            date,
            slotId,
            amount: course.amount,
            isLogged: false,
            snoozedUntil: 0,
          },
          time,
        ),
      );
    }
  }
  return doses;
};

export const generateCourse = (random, { number, today, maxSlotCount }) => {
  const frequency = random.pickItem([
    'daily',
    'daily',
    'daily',
    'daily',
    'once',
    'once',
    'interval',
    'weekdays',
  ]);
  const slotCount =
    frequency === 'once'
      ? 1
      : Math.min(random.pickItem([1, 1, 1, 2, 3, 3, 6]), maxSlotCount);
  const times = [
    ...new Set(
      Array.from({ length: slotCount }, () => random.pickItem(DOSE_TIMES)),
    ),
  ].sort();
  const startDate = addDays(today, random.pickItem([-2, 0, 0, 0, 1, 1, 2, 6]));
  const dayCount =
    frequency === 'once'
      ? 1
      : random.pickItem([1, 3, 4, 5, 5, 7, 10, 12, 20, 70, null]);
  const course = {
    id: `course-${number}`,
    name: `M${number}`,
    amount: 150,
    frequency,
    intervalDays: frequency === 'interval' ? random.getInteger(2, 4) : 1,
    weekdays:
      frequency === 'weekdays'
        ? [random.getInteger(0, 3), random.getInteger(4, 6)]
        : [],
    slots: times.map((time, index) => ({ id: `slot-${index}`, time })),
    startDate,
    startTime: times.length > 1 && random.getBoolean(0.3) ? times.at(-1) : null,
    endDate: dayCount && addDays(startDate, dayCount - 1),
    isActive: true,
    isDeleted: false,
    pauses: [],
  };
  return Object.assign(course, { doses: listCourseDoses(course) });
};

export const isDoseScheduled = ({ course, date, time, dueAt }) =>
  course.isActive &&
  // A dose in the minute of the resume is scheduled.
  !course.pauses.some(
    ({ from, to }) => dueAt > from && dueAt + MINUTE_MS <= to,
  ) &&
  date <= (course.endDate ?? date) &&
  (date > course.startDate || time >= (course.startTime ?? time));

/** When a dose must ring, as the course stands now. */
export const listRings = dose => {
  if (dose.isLogged || !isDoseScheduled(dose)) return [];
  const isOneOff = dose.course.frequency === 'once';
  const isSnoozed = dose.snoozedUntil > dose.dueAt;
  return [
    { kind: 'due', dueAt: dose.dueAt },
    isSnoozed && { kind: 'due', dueAt: dose.snoozedUntil },
    isOneOff && { kind: 'advance', dueAt: dose.dueAt - 30 * MINUTE_MS },
    isOneOff &&
      !isSnoozed && { kind: 'followUp', dueAt: dose.dueAt + 10 * MINUTE_MS },
  ].filter(Boolean);
};
