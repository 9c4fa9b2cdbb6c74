import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { usePendingAction } from '../../hooks/usePendingAction';
import { usePlusAction } from '../../hooks/usePlusAction';
import { formatFullDate } from '../../locales/formatter';
import { selectTier } from '../../store/entitlement/selectors';
import { selectEntitlement } from '../../store/entitlement/slice';
import { restorePurchases } from '../../store/entitlement/thunks';
import { showErrorToast, showSuccessToast } from '../../utils/toast';
import { ListGroup, ListRow } from '../common/List';
import { Section } from '../common/Section';

export function SubscriptionSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { runWithPlus } = usePlusAction();
  const tier = useSelector(selectTier);
  const { expiresAt } = useSelector(selectEntitlement);
  const [restorePlan, isRestoring] = usePendingAction(async () => {
    const outcome = await dispatch(restorePurchases());
    const showToast = outcome === 'restored' ? showSuccessToast : showErrorToast;
    showToast(t(`paywall.outcome.${outcome}`));
  });
  const detail =
    tier === 'plus'
      ? t('settings.plusDetail', { date: formatFullDate(Date.parse(expiresAt)) })
      : t('settings.starterDetail');

  return (
    <Section title={t('settings.subscription')}>
      <ListGroup>
        <ListRow icon="ribbon-outline" title={t(`settings.tier.${tier}`)} subtitle={detail} />
        {tier === 'starter' && (
          <ListRow
            icon="sparkles-outline"
            title={t('settings.upgrade')}
            onPress={() => runWithPlus('upgrade')}
          />
        )}
        <ListRow
          icon="refresh"
          title={t('paywall.restore')}
          isDisabled={isRestoring}
          onPress={restorePlan}
        />
      </ListGroup>
    </Section>
  );
}
