// Jest gives each test file a copy of process.env, and Date reacts only to the real one.
const { env } = process.getBuiltinModule('process');

/** Changes the zone of Date until the end of the current test. */
export const setTimeZone = timeZone => {
  env.TZ = timeZone;
};

export const getTimeZone = () => env.TZ;
