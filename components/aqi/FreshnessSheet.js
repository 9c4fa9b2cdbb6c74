import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../constants/time';
import { formatFreshnessExplanation } from '../../locales/aqiText';
import { formatAge } from '../../locales/formatter';
import { AppText } from '../common/AppText';
import { ListGroup, ListRow } from '../common/List';
import { ModalSheet } from '../common/ModalSheet';

const FreshnessSheetContext = createContext(null);

function FreshnessSheet({ freshness, onClose }) {
  const { t } = useTranslation();
  const { dataState, ageMs, attribution } = freshness;
  return (
    <ModalSheet title={t(`freshness.title.${dataState}`)} onClose={onClose}>
      <AppText>{formatFreshnessExplanation(freshness)}</AppText>
      {ageMs !== Infinity && (
        <ListGroup>
          <ListRow
            title={t(dataState === 'recent' ? 'freshness.measured' : 'freshness.forecastUpdated')}
            value={
              ageMs < MINUTE_MS
                ? t('freshness.momentAgo')
                : t('freshness.ago', { age: formatAge(ageMs) })
            }
          />
          {Boolean(attribution) && <ListRow title={t('freshness.source')} subtitle={attribution} />}
        </ListGroup>
      )}
      <AppText variant="footnote" tone="textSecondary">
        {t('plan.estimateNotice')}
      </AppText>
    </ModalSheet>
  );
}

/** Holds the one sheet that every freshness chip opens, outside the pressable cards. */
export function FreshnessSheetProvider({ children }) {
  const [freshness, setFreshness] = useState(null);
  return (
    <FreshnessSheetContext value={setFreshness}>
      {children}
      {freshness && <FreshnessSheet freshness={freshness} onClose={() => setFreshness(null)} />}
    </FreshnessSheetContext>
  );
}

/** Returns the function that opens the sheet for a freshness object. */
export function useFreshnessSheet() {
  return useContext(FreshnessSheetContext);
}
