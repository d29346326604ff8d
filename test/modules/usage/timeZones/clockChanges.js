/** By time zone: local days of an unusual length, as their first instant and their hour count. */
export const CLOCK_CHANGES = {
  UTC: [],
  'Europe/Istanbul': [],
  'Asia/Kolkata': [],
  'America/New_York': [
    { dayStart: '2024-03-10T00:00:00-05:00', hourCount: 23 },
    { dayStart: '2024-11-03T00:00:00-04:00', hourCount: 25 },
  ],
  'Australia/Lord_Howe': [
    { dayStart: '2024-10-06T00:00:00+10:30', hourCount: 23.5 },
    { dayStart: '2024-04-07T00:00:00+11:00', hourCount: 24.5 },
  ],
  // The first midnight does not exist; the second occurs twice.
  'America/Havana': [
    { dayStart: '2024-03-10T01:00:00-04:00', hourCount: 23 },
    { dayStart: '2024-11-03T00:00:00-04:00', hourCount: 25 },
  ],
  'Antarctica/Troll': [
    { dayStart: '2024-03-31T00:00:00+00:00', hourCount: 22 },
    { dayStart: '2024-10-27T00:00:00+02:00', hourCount: 26 },
  ],
};
