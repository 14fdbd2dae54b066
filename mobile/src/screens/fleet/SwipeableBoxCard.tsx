import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { PressableScale } from '../../components/PressableScale';
import { colors, spacing } from '../../theme';
import { BoxCard } from './BoxCard';

export function SwipeableBoxCard(cardProps: ComponentProps<typeof BoxCard>) {
  const { t } = useTranslation();
  const { box, onOpen, onRename, onDelete } = cardProps;
  const windowWidth = useWindowDimensions().width;
  const [isSwiped, setIsSwiped] = useState(false);

  // A press on a swiped card only slides it back.
  function openUnlessSwiped() {
    if (!isSwiped) onOpen();
  }

  function renderActions(swipeable: SwipeableMethods) {
    function closeAndRun(runAction: () => void) {
      swipeable.close();
      runAction();
    }
    return (
      <View style={styles.actions}>
        <SwipeAction
          icon="edit-2"
          color={colors.brand}
          caption={t('common.rename')}
          label={t('common.renameItem', { name: box.name })}
          onPress={() => closeAndRun(onRename)}
        />
        <SwipeAction
          icon="trash-2"
          color={colors.danger}
          caption={t('common.delete')}
          label={t('common.deleteItem', { name: box.name })}
          onPress={() => closeAndRun(onDelete)}
        />
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      // A closed card ignores a rightward drag, so that the iOS back gesture receives it.
      dragOffsetFromLeftEdge={isSwiped ? undefined : windowWidth}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.container}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(swipeable)}
    >
      {/* In an iOS modal, a swipe does not cancel the press on the button where it started. */}
      <View onMoveShouldSetResponderCapture={() => isSwiped}>
        <BoxCard {...cardProps} onOpen={openUnlessSwiped} />
      </View>
    </Swipeable>
  );
}

interface ActionProps {
  icon: IconName;
  color: string;
  caption: string;
  label: string;
  onPress: () => void;
}

function SwipeAction({ icon, color, caption, label, onPress }: ActionProps) {
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.action}>
      <IconTile icon={icon} color={color} shape="ring" />
      <AppText variant="caption" color={color}>
        {caption}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  // The library's default would clip the card's shadow.
  container: { overflow: 'visible' },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm },
  action: { minWidth: 68, alignItems: 'center', justifyContent: 'center', gap: 6 },
});
