import merge from 'lodash/merge';

import aqi from './aqi.json';
import articles from './articles.json';
import common from './common.json';
import onboarding from './onboarding.json';
import paywall from './paywall.json';
import places from './places.json';
import plan from './plan.json';
import request from './request.json';
import route from './route.json';
import schedule from './schedule.json';
import settings from './settings.json';
import today from './today.json';
import walk from './walk.json';
import windows from './windows.json';

// The merge is deep because each feature's file adds its own keys to `errors`.
export const en = merge(
  {},
  aqi,
  articles,
  common,
  onboarding,
  paywall,
  places,
  plan,
  request,
  route,
  schedule,
  settings,
  today,
  walk,
  windows,
);
