import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText, IconButton, Pill } from '../base';
import { InputMessages } from '../fields/InputFrame';
import { type InputStatus, useInputStatus } from '../fields/useFormInput';
import { useViewSelector } from '../form/FormViewContext';
import { isCellKey } from '../form/formViewStore';
import { MAX_ZOOM, MIN_ZOOM } from './pageGeometry';

const ZOOM_STEP = 0.5;

interface PageToolbarProps {
  showsPages: boolean;
  onShowsPagesChange: (showsPages: boolean) => void;
  zoom: number;
  onZoomChange: (zoom: number) => void;
}

/** Switches a paper form between its pages and a list, and zooms the pages. */
export function PageToolbar({
  showsPages,
  onShowsPagesChange,
  zoom,
  onZoomChange,
}: PageToolbarProps): React.JSX.Element {
  const { isPhone, gutter } = useLayout();
  return (
    <View role="toolbar" style={[styles.toolbar, !isPhone && { paddingHorizontal: gutter }]}>
      <View role="radiogroup" aria-label="View" style={styles.views}>
        <Pill
          label="Page"
          icon="description"
          role="radio"
          isSelected={showsPages}
          onPress={() => onShowsPagesChange(true)}
        />
        <Pill
          label="List"
          icon="view-agenda"
          role="radio"
          isSelected={!showsPages}
          onPress={() => onShowsPagesChange(false)}
        />
      </View>
      {showsPages && (
        <View style={styles.zoom}>
          <IconButton
            icon="zoom-out"
            label="Zoom out"
            disabled={zoom <= MIN_ZOOM}
            onPress={() => onZoomChange(zoom - ZOOM_STEP)}
          />
          <AppText variant="label" color="label" aria-live="polite">
            {Math.round(zoom * 100)}%
          </AppText>
          <IconButton
            icon="zoom-in"
            label="Zoom in"
            disabled={zoom >= MAX_ZOOM}
            onPress={() => onZoomChange(zoom + ZOOM_STEP)}
          />
        </View>
      )}
    </View>
  );
}

/** Names the focused field and shows its messages, for which a printed box has no room. */
export function FocusedFieldBar(): React.ReactNode {
  const fieldId = useViewSelector(state =>
    state.focusedKey === null || isCellKey(state.focusedKey) ? null : state.focusedKey,
  );
  return fieldId !== null && <FieldMessages fieldId={fieldId} />;
}

function FieldMessages({ fieldId }: { fieldId: string }): React.JSX.Element {
  const input = useInputStatus({ fieldId }) as InputStatus;
  return (
    <View style={styles.fieldBar}>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {input.label}
      </AppText>
      <InputMessages input={input} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
  views: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
  zoom: { flexDirection: 'row', alignItems: 'center' },
  fieldBar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
