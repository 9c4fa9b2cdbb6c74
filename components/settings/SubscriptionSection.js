import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useBilling } from '../../hooks/useBilling';
import { usePlusAction } from '../../hooks/usePlusAction';
import { formatFullDate } from '../../locales/formatter';
import { openLink } from '../../store/device/thunks';
import {
  selectIsAwaitingApproval,
  selectIsExpiryUnconfirmed,
  selectPlusEndedAt,
  selectTier,
} from '../../store/entitlement/selectors';
import { selectEntitlement } from '../../store/entitlement/slice';
import { ListGroup, ListRow } from '../common/List';
import { Section } from '../common/Section';

const STORE_ID = Platform.OS === 'android' ? 'googlePlay' : 'appStore';
const SUBSCRIPTIONS_URL_BY_STORE = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

/** Returns a key under `settings.subscriptionStatus` in the locales. */
function selectSubscriptionStatus(state) {
  if (selectTier(state) === 'plus') return 'active';
  if (selectIsAwaitingApproval(state)) return 'awaitingApproval';
  if (selectIsExpiryUnconfirmed(state)) return 'expiryUnconfirmed';
  return selectPlusEndedAt(state) ? 'ended' : 'none';
}

export function SubscriptionSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { runWithPlus } = usePlusAction();
  const { transaction, restorePlan } = useBilling();
  const tier = useSelector(selectTier);
  const status = useSelector(selectSubscriptionStatus);
  const { expiresAt } = useSelector(selectEntitlement);
  const endsAt = useSelector(selectPlusEndedAt) ?? expiresAt;

  return (
    <Section title={t('settings.subscription')}>
      <ListGroup>
        <ListRow
          icon="ribbon-outline"
          title={t(`settings.tier.${tier}`)}
          subtitle={t(`settings.subscriptionStatus.${status}`, {
            date: endsAt && formatFullDate(Date.parse(endsAt)),
          })}
        />
        {tier === 'starter' && (
          <ListRow
            icon="sparkles-outline"
            title={t(endsAt ? 'settings.renew' : 'settings.upgrade')}
            onPress={() => runWithPlus('upgrade')}
          />
        )}
        {endsAt && (
          <ListRow
            icon="card-outline"
            title={t('settings.manage')}
            subtitle={t(`settings.manageDetail.${STORE_ID}`)}
            onPress={() => dispatch(openLink(SUBSCRIPTIONS_URL_BY_STORE[STORE_ID]))}
          />
        )}
        <ListRow
          icon="refresh"
          title={t('paywall.restore')}
          subtitle={transaction && t('settings.waitingForStore')}
          isDisabled={transaction !== null}
          onPress={restorePlan}
        />
      </ListGroup>
    </Section>
  );
}
