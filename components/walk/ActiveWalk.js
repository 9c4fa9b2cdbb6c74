import { StyleSheet } from 'react-native';

import { EndWalkButton } from './EndWalkButton';
import { FrozenEstimate } from './FrozenEstimate';
import { InstructionCard } from './InstructionCard';
import { TrackingNotice } from './TrackingNotice';
import { WalkMap } from './WalkMap';
import { WalkStats } from './WalkStats';
import { ScrollContent, StackScreen } from '../common/Screen';

export function ActiveWalk({ walk }) {
  return (
    <StackScreen
      title={walk.title}
      canGoBack={false}
      footer={<EndWalkButton progress={walk.progress} />}
    >
      <ScrollContent style={styles.content}>
        <InstructionCard walk={walk} />
        <TrackingNotice hasAccuratePosition={walk.hasAccuratePosition} />
        <WalkMap walk={walk} />
        <WalkStats walk={walk} />
        <FrozenEstimate walk={walk} />
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: 12, paddingBottom: 4 } });
