import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RouteOverlayMap } from './RouteOverlayMap';
import { useStyles } from '../../hooks/useTheme';
import { IconButton } from '../common/Button';
import { createCardStyle } from '../common/Card';

/** Route Detail's map. It does not pan, so that a drag scrolls the screen; a tap calls `onExpand`. */
export function RouteMap({ analysis, onExpand }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <RouteOverlayMap
        analysis={analysis}
        maxArrowCount={3}
        scrollEnabled={false}
        zoomEnabled={false}
        onPress={onExpand}
      />
      <View style={styles.button}>
        <IconButton
          label={t('detail.expandMap')}
          icon="expand"
          variant="floating"
          onPress={onExpand}
        />
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: { ...createCardStyle(colors), height: 280, overflow: 'hidden' },
    button: { position: 'absolute', top: 8, right: 8 },
  });
