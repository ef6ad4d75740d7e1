import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { colors, radii, shadows, sizes, spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import type { RouteProblem } from '../../utils/workflow/routeDraft';
import {
  ActionMenu,
  AppText,
  Badge,
  Banner,
  Card,
  Icon,
  Touchable,
  type MenuAction,
} from '../base';

interface RouteCardProps {
  name: string;
  position: number;
  problem: RouteProblem | null;
  /** Set on the route that the tested form takes. */
  matchLabel: string | null;
  actions: MenuAction[];
  onRename: () => void;
  onMeasure: (height: number) => void;
  /** Receives the vertical distance of a finished drag. */
  onDrop: (offset: number) => void;
}

export function RouteCard({
  name,
  position,
  problem,
  matchLabel,
  actions,
  onRename,
  onMeasure,
  onDrop,
  children,
}: React.PropsWithChildren<RouteCardProps>): React.JSX.Element {
  const { isPhone } = useLayout();
  const [translateY] = useState(() => new Animated.Value(0));
  const [isDragging, setIsDragging] = useState(false);
  const drag = usePanGesture({
    runOnJS: true,
    minDistance: 4,
    onActivate: () => setIsDragging(true),
    onUpdate: event => translateY.setValue(event.translationY),
    onDeactivate: event => {
      translateY.setValue(0);
      setIsDragging(false);
      if (!event.canceled) {
        onDrop(event.translationY);
      }
    },
  });
  const matchBadge = matchLabel !== null && (
    <Badge label={matchLabel} tone="success" icon="check" />
  );

  return (
    <Animated.View
      role="group"
      aria-label={`Route ${position}: ${name}`}
      onLayout={event => onMeasure(event.nativeEvent.layout.height)}
      style={[isDragging && styles.raised, { transform: [{ translateY }] }]}
    >
      <Card
        style={[styles.card, matchLabel !== null && styles.matched, isDragging && styles.dragged]}
      >
        <View style={styles.header}>
          <GestureDetector gesture={drag}>
            {/* Screen readers reorder with the menu's Move actions. */}
            <View aria-hidden testID="route-drag-handle" style={styles.handle}>
              <Icon name="drag-indicator" color={colors.muted} />
            </View>
          </GestureDetector>
          <Touchable
            accessibilityHint="Renames the route"
            onPress={() => onRename()}
            style={styles.title}
          >
            <View style={styles.position}>
              <AppText variant="label" color="onPrimary" allowFontScaling={false}>
                {position}
              </AppText>
            </View>
            <AppText variant="cardTitle" numberOfLines={2} style={styles.name}>
              {name}
            </AppText>
          </Touchable>
          {!isPhone && <View style={styles.badge}>{matchBadge}</View>}
          <ActionMenu title={name} actions={actions} />
        </View>
        {isPhone && matchBadge}
        {children}
        {problem && <Banner isInline {...problem} />}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
  matched: { boxShadow: `0px 0px 0px 2px ${colors.success}` },
  raised: { zIndex: 1 },
  dragged: { boxShadow: shadows.floating },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
    marginBottom: -spacing.xs,
  },
  handle: {
    width: sizes.minTouchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  position: {
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  name: { flexShrink: 1 },
  badge: { maxWidth: '50%' },
});
