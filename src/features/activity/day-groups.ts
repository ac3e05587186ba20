import type { Activity } from '@common/api/activity-item';
import { getDayStart, getLocalDate } from '@common/local-date';

/** A virtualised list is flat, so each row carries its position within its day. */
export type ListEntry =
  | { type: 'day'; key: string; startsAt: number }
  | { type: 'activity'; key: string; activity: Activity; isFirst: boolean; isLast: boolean };

type DayGroup = { date: string; startsAt: number; activities: Activity[] };

function groupByDay(activities: Activity[], timeZone: string): DayGroup[] {
  const groups: DayGroup[] = [];
  for (const activity of activities) {
    const group = groups.at(-1);
    if (group && Date.parse(activity.at) >= group.startsAt) {
      group.activities.push(activity);
    } else {
      const date = getLocalDate(new Date(activity.at), timeZone);
      groups.push({
        date,
        startsAt: getDayStart(date, timeZone).getTime(),
        activities: [activity],
      });
    }
  }
  return groups;
}

/** Puts a heading before each local day of `activities`, which must be sorted newest first. */
export function buildListEntries(activities: Activity[], timeZone: string): ListEntry[] {
  return groupByDay(activities, timeZone).flatMap((group): ListEntry[] => [
    { type: 'day', key: group.date, startsAt: group.startsAt },
    ...group.activities.map((activity, index) => ({
      type: 'activity' as const,
      key: activity.id,
      activity,
      isFirst: index === 0,
      isLast: index === group.activities.length - 1,
    })),
  ]);
}
