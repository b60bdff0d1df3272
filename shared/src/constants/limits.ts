export const LIMITS = {
  membersPerTeam: 500,
  teamsPerUser: 100,
  monthsPerSeason: 24,
  eventsPerSeason: 2000,
  eventsPerPage: 500,
  placesPerEvent: 200,
  messageLength: 4000,
  attachmentBytes: 20 * 1024 * 1024,
  jsonBodyBytes: 100 * 1000,
  peopleAddedPerDay: 500,
} as const;
