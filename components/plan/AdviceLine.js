import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { MIN_TARGET_SIZE } from '../../constants/layout';
import { getCautionCategory, getHourAdvice } from '../../domain/advice';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlanActions } from '../../hooks/usePlanActions';
import { useStyles } from '../../hooks/useTheme';
import { formatAdvice } from '../../locales/adviceText';
import { joinLabel } from '../../locales/formatter';
import { selectWindows } from '../../store/settings/selectors';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';

/** Says when to go. Pressing a cleaner hour selects it. */
export function AdviceLine({ view }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { changeStartTime } = usePlanActions();
  const hasWindow = useSelector(selectWindows).length > 0;
  const advice = getHourAdvice(view.visibleHours);
  const cautionCategory = getCautionCategory(view.estAqi);
  const caution = cautionCategory && t(`advice.caution.${cautionCategory}`);
  const { title, detail } = formatAdvice(advice, { formatter, nowMs: view.nowMs });

  const text = (
    <Column isFlexible>
      {caution && (
        <Row gap={6}>
          <Icon name="warning" size={14} tone="text" />
          <AppText variant="label" style={styles.caution}>
            {caution}
          </AppText>
        </Row>
      )}
      <AppText variant={caution ? 'caption' : 'label'}>{title}</AppText>
      <AppText variant="footnote" tone="textSecondary">
        {detail}
      </AppText>
    </Column>
  );
  return (
    <Row align="stretch" style={styles.line}>
      {advice.hour ? (
        <Touchable
          aria-label={joinLabel(caution, title, detail)}
          onPress={() => changeStartTime(advice.hour)}
          style={styles.advice}
        >
          {text}
          {hasWindow && <Icon name="chevron-forward" size={16} tone="accent" />}
        </Touchable>
      ) : (
        <View accessible style={styles.advice}>
          {text}
        </View>
      )}
      {!hasWindow && (
        <Touchable onPress={() => navigation.navigate('Windows')} style={styles.setWindow}>
          <AppText variant="footnoteStrong" tone="accent" isCentered>
            {t('advice.setWindow')}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    line: { borderRadius: 14, backgroundColor: colors.accentSurface },
    advice: {
      flex: 1,
      minHeight: MIN_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 12,
      paddingRight: 8,
      paddingVertical: 5,
    },
    caution: { flex: 1 },
    setWindow: {
      width: 76,
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderLeftWidth: 2,
      borderLeftColor: colors.background,
    },
  });
