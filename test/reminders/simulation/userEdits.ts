import {
  addDays,
  DOSE_TIMES,
  generateCourse,
  HOUR_MS,
  isDoseScheduled,
  setDoseLogged,
  setDoseTime,
} from './courseModel';

const MAX_DOSES_PER_DAY = 12;

// Each edit changes the model, then makes the same change in the app.

const renameCourse = ({ app }, course) => {
  course.name += 'x';
  return app.saveCourse(course);
};

const moveTime = async ({ app, random, today }, course) => {
  const slot = random.pickItem(course.slots);
  const usedTimes = course.doses.map(({ time }) => time);
  const time = random.pickItem(
    DOSE_TIMES.filter(candidate => !usedTimes.includes(candidate)),
  );
  if (!time) return;
  slot.time = time;
  for (const dose of course.doses)
    if (dose.slotId === slot.id && dose.date >= today) setDoseTime(dose, time);
  await app.saveCourse(course);
};

const changeAmount = async ({ app, random, today }, course) => {
  const fromDate = addDays(today, random.pickItem([0, 0, 1, 2, 6]));
  if (!course.isActive || fromDate > (course.endDate ?? fromDate)) return;
  course.amount += 25;
  for (const dose of course.doses)
    if (dose.date >= fromDate) dose.amount = course.amount;
  await app.changeAmount(course, fromDate);
};

const moveEnd = async ({ app, random, today }, course) => {
  if (course.frequency === 'once') return;
  course.endDate = addDays(
    course.startDate > today ? course.startDate : today,
    random.getInteger(0, 8),
  );
  await app.saveCourse(course);
};

const toggleActive = ({ app, now }, course) => {
  if (course.isActive) course.pauses.push({ from: now, to: Infinity });
  else course.pauses.at(-1).to = now;
  course.isActive = !course.isActive;
  return app.saveActive(course);
};

const deleteCourse = ({ app }, course) => {
  Object.assign(course, { isActive: false, isDeleted: true });
  return app.deleteCourse(course);
};

/** Logs one of today's doses, early or late, or undoes it. */
const toggleDoseLog = async ({ app, random, today, now }, course) => {
  const doses = course.doses.filter(
    dose => dose.date === today && isDoseScheduled(dose),
  );
  const dose =
    doses.find(({ dueAt }) => Math.abs(dueAt - now) < HOUR_MS) ??
    random.pickItem(doses);
  const status = random.pickItem(['taken', 'skipped']);
  if (!dose) return;
  setDoseLogged(dose, !dose.isLogged);
  await (dose.isLogged ? app.logDose(dose, status) : app.undoDose(dose));
};

const EDITS = [
  renameCourse,
  moveTime,
  changeAmount,
  moveEnd,
  toggleActive,
  deleteCourse,
];

const listUnfinishedCourses = ({ courses, today }) =>
  courses.filter(
    ({ isDeleted, endDate }) => !isDeleted && (endDate ?? today) >= today,
  );

export const addCourse = async context => {
  const { app, random, courses, today } = context;
  const slotCount = listUnfinishedCourses(context).flatMap(
    ({ slots }) => slots,
  ).length;
  if (slotCount >= MAX_DOSES_PER_DAY) return;
  const course = generateCourse(random, {
    number: courses.length,
    today,
    maxSlotCount: MAX_DOSES_PER_DAY - slotCount,
  });
  courses.push(course);
  await app.saveCourse(course);
};

export const editCourse = async context => {
  const { random } = context;
  const course = random.pickItem(listUnfinishedCourses(context));
  const applyEdit = random.getBoolean(0.5)
    ? toggleDoseLog
    : random.pickItem(EDITS);
  if (course) await applyEdit(context, course);
};
