import { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

export function initLocalization() {
  addPlugin(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // Nothing is rendered as HTML, so interpolated values need no escaping.
    interpolation: { escapeValue: false },
  });
}
