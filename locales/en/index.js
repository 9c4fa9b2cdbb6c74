import aqi from './aqi.json';
import articles from './articles.json';
import common from './common.json';
import paywall from './paywall.json';
import places from './places.json';
import plan from './plan.json';
import route from './route.json';
import settings from './settings.json';
import today from './today.json';
import walk from './walk.json';

export const en = {
  ...aqi,
  ...articles,
  ...common,
  ...paywall,
  ...places,
  ...plan,
  ...route,
  ...settings,
  ...today,
  ...walk,
};
