import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FrozenEstimate } from './FrozenEstimate';
import { WalkStats } from './WalkStats';
import { MIN_WALK_DISTANCE_M } from '../../domain/walkProgress';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlusAction } from '../../hooks/usePlusAction';
import { retrySavingWalk } from '../../store/guidedWalk/saveThunks';
import { RETRYABLE_SAVE_STATUSES } from '../../store/guidedWalk/slice';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ScrollContent, StackScreen } from '../common/Screen';

export function WalkRecap({ walk }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction } = usePlusAction();
  const minDistance = useFormatter().formatShortDistance(MIN_WALK_DISTANCE_M);
  const isUnsaved = RETRYABLE_SAVE_STATUSES.includes(walk.saveStatus);
  return (
    <StackScreen
      title={t('walk.recapTitle')}
      canGoBack={false}
      footer={<Button label={t('walk.done')} onPress={navigation.goBack} />}
    >
      <ScrollContent style={{ gap: 14 }}>
        <AppText variant="title">{walk.title}</AppText>
        <Banner
          icon={isUnsaved ? 'warning' : 'heart'}
          message={t(`walk.saveStatus.${walk.saveStatus}`, { distance: minDistance })}
        />
        {isUnsaved && (
          <Button
            variant="secondary"
            label={t('walk.retrySave')}
            onPress={() => runAction(retrySavingWalk)}
          />
        )}
        <WalkStats walk={walk} />
        <Card>
          <FrozenEstimate walk={walk} />
          <AppText variant="caption" tone="textSecondary">
            {t('walk.recapNote')}
          </AppText>
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}
