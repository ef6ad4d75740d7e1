import { useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { AppText, IconButton } from '../base';

export interface DataColumn {
  label: string;
  isNumeric?: boolean;
}

interface DataTableProps {
  /** Read by screen readers. */
  label: string;
  columns: readonly DataColumn[];
  /** Every row is rendered, so pass a sample of a long table. */
  rows: readonly (readonly string[])[];
  totals?: readonly (string | null)[];
}

const TEXT_VARIANTS = { header: 'label', body: 'body', totals: 'bodyStrong' } as const;
const SCROLL_STEP_RATIO = 0.8;
const CHARACTER_WIDTH = 7.3;
const MIN_CHARACTER_COUNT = 5;
const MAX_CHARACTER_COUNT = 32;

/** A read-only table that scrolls sideways when its columns do not fit. */
export function DataTable({ label, columns, rows, totals }: DataTableProps): React.JSX.Element {
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const [visibleWidth, setVisibleWidth] = useState(Infinity);
  const [isAtStart, setIsAtStart] = useState(true);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const totalsRow = totals?.some(total => total !== null)
    ? totals.map((total, index) => total ?? (index === 0 ? 'Total' : ''))
    : null;
  const widths = columns.map((column, index) => {
    const lengths = [...rows, totalsRow ?? []].map(row => row[index]?.length ?? 0);
    const characterCount = Math.max(MIN_CHARACTER_COUNT, column.label.length, ...lengths);
    return (
      Math.min(characterCount, MAX_CHARACTER_COUNT) * CHARACTER_WIDTH * fontScale +
      2 * spacing.md +
      spacing.xs
    );
  });

  function renderRow(
    cells: readonly string[],
    kind: 'header' | 'body' | 'totals',
    key?: number,
  ): React.JSX.Element {
    return (
      <View key={key} role="row" style={[styles.row, styles[kind]]}>
        {columns.map((column, index) => (
          <View
            key={index}
            role={kind === 'header' ? 'columnheader' : 'cell'}
            style={[styles.cell, { width: widths[index] }]}
          >
            <AppText
              variant={TEXT_VARIANTS[kind]}
              color={kind === 'header' ? 'primary' : 'text'}
              numberOfLines={column.isNumeric ? undefined : 2}
              style={column.isNumeric && styles.number}
            >
              {cells[index]}
            </AppText>
          </View>
        ))}
      </View>
    );
  }

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    scrollOffset.current = contentOffset.x;
    setIsAtStart(contentOffset.x < 1);
    setIsAtEnd(contentSize.width - layoutMeasurement.width - contentOffset.x < 1);
  }

  function scrollByPage(direction: -1 | 1): void {
    scrollViewRef.current?.scrollTo({
      x: scrollOffset.current + direction * visibleWidth * SCROLL_STEP_RATIO,
    });
  }

  return (
    <View>
      {widths.reduce((sum, width) => sum + width, 0) > visibleWidth && (
        <View style={styles.scrollControls}>
          <AppText
            variant="label"
            color="muted"
            style={styles.columnCount}
          >{`${columns.length} columns`}</AppText>
          <IconButton
            icon="chevron-left"
            label="Previous columns"
            disabled={isAtStart}
            onPress={() => scrollByPage(-1)}
          />
          <IconButton
            icon="chevron-right"
            label="Next columns"
            disabled={isAtEnd}
            onPress={() => scrollByPage(1)}
          />
        </View>
      )}
      <ScrollView
        ref={scrollViewRef}
        horizontal
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={event => trackScroll(event.nativeEvent)}
        onContentSizeChange={() => setIsAtEnd(false)}
        onLayout={event => setVisibleWidth(event.nativeEvent.layout.width)}
        style={styles.frame}
        contentContainerStyle={styles.content}
      >
        <View role="table" aria-label={label} style={styles.content}>
          {renderRow(
            columns.map(column => column.label),
            'header',
          )}
          {rows.map((row, index) => renderRow(row, 'body', index))}
          {totalsRow && renderRow(totalsRow, 'totals')}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, borderWidth: 1, borderColor: colors.border, borderRadius: radii.input },
  scrollControls: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.sm },
  columnCount: { flex: 1 },
  content: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  header: { backgroundColor: colors.tint },
  body: { borderTopWidth: 1, borderColor: colors.border },
  totals: { borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.surfaceMuted },
  cell: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: 10 },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
