import { t } from 'i18next';

import { formatAge } from './formatter';
import { formatActivityRecommendation } from './recommendationText';
import { formatRouteTitle } from './routeText';

/**
 * Formats a reminder from the plan view at its start time. Only an `unrestricted` activity is
 * announced; every other one leads with its recommendation.
 */
export function formatReminder({ selectedRoute, activityRecommendation, freshness }, formatter) {
  const { mode } = selectedRoute;
  const { code } = activityRecommendation;
  const { title, detail } = formatActivityRecommendation(activityRecommendation, formatter);
  const isUnrestricted = code === 'unrestricted';
  const sentences = [
    `${formatRouteTitle(selectedRoute)}.`,
    isUnrestricted && `${title}.`,
    detail,
    code !== 'unknown' && t('schedule.reminderDataAge', { age: formatAge(freshness.ageMs) }),
    t('schedule.reminderAction'),
  ];
  return {
    title: isUnrestricted
      ? t(`schedule.reminderTitle.${mode}`)
      : t(`schedule.restrictedReminderTitle.${mode}`, { title }),
    body: sentences.filter(Boolean).join(' '),
  };
}
