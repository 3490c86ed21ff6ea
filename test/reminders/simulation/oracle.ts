import { HOUR_MS, listRings } from './courseModel';

const parseKind = title => {
  if (title.startsWith('Not yet')) return 'advance';
  return title.startsWith('Still') ? 'followUp' : 'due';
};

/** In a skipped hour, the text can show the time that was entered or the time at which the dose rings. */
const hasClockTime = (dose, time) =>
  time === dose.time ||
  (dose.course.frequency === 'once' &&
    new Date(dose.dueAt).toTimeString().startsWith(time));

/** Finds the dose from the text alone, as a user would. A text without a date means the nearest day. */
const findAnnouncedDose = (courses, body, now) => {
  const [, courseNumber, time, dayOfMonth] =
    /^M(\d+).* (\d\d:\d\d)(?: · \w+, (\d+))?/.exec(body);
  return courses[Number(courseNumber)].doses.find(
    dose =>
      hasClockTime(dose, time) &&
      (dayOfMonth
        ? Number(dose.date.slice(8)) === Number(dayOfMonth) &&
          Math.abs(dose.dueAt - now) < 72 * HOUR_MS
        : Math.abs(dose.dueAt - now) < 12 * HOUR_MS),
  );
};

/** Compares what rings with what `courses` say must ring. A ring may be up to `maxDelayMs` late. */
export const createOracle = ({
  courses,
  startTime,
  maxDelayMs,
  expectedKinds,
  onFailure,
}) => {
  let checkedUntil = startTime;
  let awaitedRings = [];
  const receivedRings = [];
  let dueCount = 0;

  const isStillExpected = ({ dose, kind, dueAt }) =>
    dueAt >= dose.snoozedUntil &&
    listRings(dose).some(ring => ring.kind === kind && ring.dueAt === dueAt);

  return {
    getDueCount: () => dueCount,

    /** Call after each change to `courses`, and before anything rings at `now`. */
    advanceTo: now => {
      awaitedRings = awaitedRings.filter(isStillExpected);
      for (const { doses } of courses) {
        for (const dose of doses) {
          if (Math.abs(dose.dueAt - now) > now - checkedUntil + 72 * HOUR_MS)
            continue;
          for (const ring of listRings(dose)) {
            if (
              ring.dueAt <= checkedUntil ||
              ring.dueAt > now ||
              !expectedKinds.includes(ring.kind)
            )
              continue;
            awaitedRings.push({ ...ring, dose });
            dueCount += 1;
          }
        }
      }
      checkedUntil = now;
      awaitedRings = awaitedRings.filter(({ dose, kind, dueAt }) => {
        if (now - dueAt <= maxDelayMs) return true;
        // A "not yet" that is delayed past the dose's time is rightly withdrawn.
        if (kind !== 'advance' || maxDelayMs === 0)
          onFailure('missed', `${dose.id} ${kind} ${dose.time}`);
        return false;
      });
    },

    /** Returns the dose that rang, or undefined if the course has no such dose. */
    checkRing: ({ title, body }, now) => {
      const dose = findAnnouncedDose(courses, body, now);
      const kind = parseKind(title);
      const isMatch = ring => ring.dose === dose && ring.kind === kind;
      const index = awaitedRings.findIndex(isMatch);
      if (index >= 0) {
        receivedRings.push(...awaitedRings.splice(index, 1));
        if (!body.startsWith(`${dose.course.name} · ${dose.amount} IU`))
          onFailure('wrongText', body);
      } else if (dose?.isLogged) onFailure('afterLogged', body);
      else
        onFailure(
          receivedRings.some(isMatch) ? 'doubled' : 'notDue',
          `${title}: ${body}`,
        );
      return dose;
    },
  };
};
