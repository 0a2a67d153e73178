import { isStreakUnbroken } from './streak';

// Jest runs in America/New_York.
it('survives a date that eastward travel skipped', () => {
  const lastMessageInHawaii = new Date('2027-03-08T21:00:00-10:00');
  const latestDay = { date: '2027-03-08', streakCount: 4, lastMessageAt: lastMessageInHawaii };

  expect(isStreakUnbroken(latestDay, '2027-03-10')).toBe(true);
});

it('survives westward travel that moves the last message to an earlier date', () => {
  const lastMessageInTokyo = new Date('2027-03-09T08:00:00+09:00');
  const latestDay = { date: '2027-03-09', streakCount: 4, lastMessageAt: lastMessageInTokyo };

  expect(isStreakUnbroken(latestDay, '2027-03-10')).toBe(true);
});

it('breaks after a missed day', () => {
  const latestDay = {
    date: '2027-03-08',
    streakCount: 4,
    lastMessageAt: new Date('2027-03-08T23:59'),
  };

  expect(isStreakUnbroken(latestDay, '2027-03-10')).toBe(false);
});
