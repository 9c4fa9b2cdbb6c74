import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { WalkStats } from './WalkStats';
import { usePlusAction } from '../../hooks/usePlusAction';
import { retrySavingWalk } from '../../store/guidedWalk/thunks';
import { AqiHeadline } from '../aqi/AqiHeadline';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Hero } from '../common/Hero';
import { ScrollContent, StackScreen } from '../common/Screen';

export function WalkRecap({ walk }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction } = usePlusAction();
  const isUnsaved = ['denied', 'failed'].includes(walk.saveStatus);
  return (
    <StackScreen
      title={t('walk.recapTitle')}
      canGoBack={false}
      footer={
        <Button
          label={t('walk.done')}
          isBusy={walk.saveStatus === 'saving'}
          onPress={navigation.goBack}
        />
      }
    >
      <ScrollContent style={{ gap: 14 }}>
        <Hero icon="flag" title={t('walk.recapHeadline')} message={walk.title} />
        <WalkStats walk={walk} />
        <Card>
          <AqiHeadline estAqi={walk.frozenAqi} overline={t('walk.frozenAqi')} />
          <AppText variant="caption" tone="textSecondary">
            {t('walk.recapNote')}
          </AppText>
        </Card>
        <Banner
          icon={isUnsaved ? 'warning' : 'heart'}
          message={t(`walk.saveStatus.${walk.saveStatus}`)}
        />
        {isUnsaved && (
          <Button
            variant="secondary"
            label={t('walk.retrySave')}
            onPress={() => runAction(retrySavingWalk)}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
