import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCORE_TERMS, SCORE_WEIGHTS } from '../../domain/ranking';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useTheme';
import { formatReason } from '../../locales/routeText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { Column, Row } from '../common/Stack';

/** The route's reason, and its score out of 100 by term. */
export function RankSection({ route: { rank, reason, scoreTerms } }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Section title={t('detail.rankTitle', { rank })}>
      <Card>
        <AppText variant="bodyStrong">{formatReason(reason, formatter)}</AppText>
        {SCORE_TERMS.map((term) => {
          const maxPoints = Math.round(SCORE_WEIGHTS[term] * 100);
          const points = Math.round(scoreTerms[term] * maxPoints);
          return (
            <Column key={term} accessible gap={4}>
              <Row justify="space-between">
                <AppText variant="caption">{t(`detail.scoreTerm.${term}`)}</AppText>
                <AppText variant="caption" tone="textSecondary">
                  {t('detail.scorePoints', { points, maxPoints })}
                </AppText>
              </Row>
              <View style={styles.track}>
                <View style={[styles.fill, { width: `${scoreTerms[term] * 100}%` }]} />
              </View>
            </Column>
          );
        })}
        <AppText variant="footnote" tone="textSecondary">
          {t('detail.scoreNote')}
        </AppText>
      </Card>
    </Section>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: { borderRadius: 3, backgroundColor: colors.surface },
    fill: { height: 6, borderRadius: 3, backgroundColor: colors.accent },
  });
