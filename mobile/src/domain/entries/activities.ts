import type { Schemas } from '@/api/types';

import { foldText } from '../text';

export type Activity = Schemas['ActivityRead'];

/** Returns the activities with a name or alias that contains `query`, prefix matches first. */
export function searchActivities(activities: readonly Activity[], query: string): Activity[] {
  const foldedQuery = foldText(query);
  const prefixMatches = activities.filter((activity) =>
    listFoldedNames(activity).some((name) => name.startsWith(foldedQuery)),
  );
  const substringMatches = activities.filter((activity) =>
    listFoldedNames(activity).some((name) => name.includes(foldedQuery)),
  );
  return [...new Set([...prefixMatches, ...substringMatches])];
}

export function findActivity(activities: readonly Activity[], name: string): Activity | undefined {
  const foldedName = foldText(name);
  return activities.find((activity) => listFoldedNames(activity).includes(foldedName));
}

function listFoldedNames(activity: Activity): string[] {
  return [...Object.values(activity.names), ...activity.aliases].map(foldText);
}
