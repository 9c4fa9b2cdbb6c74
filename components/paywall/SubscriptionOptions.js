import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { createCardStyle } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';

export function SubscriptionOptions({ plans, selectedPlan, isDisabled, onSelect }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('settings.subscription')} gap={10} align="stretch">
      {plans.map((plan) => {
        const isSelected = plan === selectedPlan;
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(plan)}
            style={[styles.option, isSelected ? styles.selected : isDisabled && styles.disabled]}
          >
            <Row justify="space-between">
              <AppText variant="bodyStrong">{t(`paywall.period.${plan.period}`)}</AppText>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                tone={isSelected ? 'accent' : 'textSecondary'}
              />
            </Row>
            <AppText variant="caption">
              {t(`paywall.price.${plan.period}`, { price: plan.priceText })}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    option: { ...createCardStyle(colors), flex: 1, gap: 2, padding: 12, borderWidth: 1.5 },
    disabled: { opacity: 0.4 },
    selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  });
