import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAqiColors } from '../../constants/theme';
import { AQI_BANDS } from '../../domain/aqi';
import { useTheme } from '../../hooks/useTheme';
import { formatCategory } from '../../locales/aqiText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { Row } from '../common/Stack';

/** The six AQI categories with their colours and ranges. */
export function AqiScale() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Section title={t('articles.estimates.scaleTitle')}>
      <Card gap={10}>
        {AQI_BANDS.map(({ category, minAqi, maxAqi }) => (
          <Row key={category} accessible gap={12}>
            <View
              style={[styles.swatch, { backgroundColor: getAqiColors(category, colors).fill }]}
            />
            <AppText style={styles.name}>{formatCategory(category)}</AppText>
            <AppText variant="caption" tone="textSecondary">
              {maxAqi === Infinity ? `${minAqi}+` : `${minAqi}–${maxAqi}`}
            </AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 16, height: 16, borderRadius: 5 },
  name: { flex: 1 },
});
