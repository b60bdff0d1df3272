export const SPORTS = {
  american_football: {
    label: 'American football',
    roles: [
      'Quarterback',
      'Running back',
      'Receiver',
      'Lineman',
      'Linebacker',
      'Defensive back',
      'Kicker',
    ],
  },
  badminton: { label: 'Badminton', roles: ['Singles', 'Doubles', 'Mixed doubles'] },
  baseball: {
    label: 'Baseball',
    roles: ['Pitcher', 'Catcher', 'Infielder', 'Outfielder', 'Designated hitter'],
  },
  basketball: {
    label: 'Basketball',
    roles: ['Point guard', 'Shooting guard', 'Small forward', 'Power forward', 'Center'],
  },
  beach_volleyball: { label: 'Beach volleyball', roles: ['Blocker', 'Defender'] },
  cricket: { label: 'Cricket', roles: ['Batter', 'Bowler', 'All-rounder', 'Wicket-keeper'] },
  curling: { label: 'Curling', roles: ['Lead', 'Second', 'Third', 'Skip'] },
  field_hockey: {
    label: 'Field hockey',
    roles: ['Goalkeeper', 'Defender', 'Midfielder', 'Forward'],
  },
  floorball: { label: 'Floorball', roles: ['Goalkeeper', 'Defender', 'Center', 'Winger'] },
  football: {
    label: 'Football (soccer)',
    roles: ['Goalkeeper', 'Defender', 'Midfielder', 'Forward'],
  },
  futsal: { label: 'Futsal', roles: ['Goalkeeper', 'Defender', 'Winger', 'Pivot'] },
  handball: { label: 'Handball', roles: ['Goalkeeper', 'Wing', 'Back', 'Center back', 'Pivot'] },
  ice_hockey: { label: 'Ice hockey', roles: ['Goaltender', 'Defense', 'Center', 'Winger'] },
  lacrosse: { label: 'Lacrosse', roles: ['Goalie', 'Defense', 'Midfield', 'Attack'] },
  netball: {
    label: 'Netball',
    roles: [
      'Goal shooter',
      'Goal attack',
      'Wing attack',
      'Centre',
      'Wing defence',
      'Goal defence',
      'Goal keeper',
    ],
  },
  padel: { label: 'Padel', roles: ['Left side', 'Right side'] },
  pickleball: { label: 'Pickleball', roles: ['Singles', 'Doubles'] },
  rowing: { label: 'Rowing', roles: ['Cox', 'Stroke', 'Bow', 'Sculler'] },
  rugby: {
    label: 'Rugby',
    roles: [
      'Prop',
      'Hooker',
      'Lock',
      'Back row',
      'Scrum-half',
      'Fly-half',
      'Centre',
      'Wing',
      'Fullback',
    ],
  },
  running: { label: 'Running', roles: ['Sprinter', 'Middle distance', 'Long distance', 'Pacer'] },
  softball: { label: 'Softball', roles: ['Pitcher', 'Catcher', 'Infielder', 'Outfielder'] },
  swimming: {
    label: 'Swimming',
    roles: ['Freestyle', 'Backstroke', 'Breaststroke', 'Butterfly', 'Medley'],
  },
  table_tennis: { label: 'Table tennis', roles: ['Singles', 'Doubles'] },
  tennis: { label: 'Tennis', roles: ['Singles', 'Doubles'] },
  ultimate: { label: 'Ultimate', roles: ['Handler', 'Cutter'] },
  volleyball: {
    label: 'Volleyball',
    roles: ['Setter', 'Outside hitter', 'Opposite', 'Middle blocker', 'Libero'],
  },
  water_polo: { label: 'Water polo', roles: ['Goalkeeper', 'Center', 'Driver', 'Wing', 'Point'] },
  other: { label: 'Other', roles: ['Player'] },
} as const satisfies Record<string, { label: string; roles: readonly string[] }>;

export type Sport = keyof typeof SPORTS;

/** Offered in every sport, after the sport's own roles. */
export const COMMON_ROLES = ['Captain', 'Coach', 'Assistant coach', 'Manager', 'Parent'] as const;
