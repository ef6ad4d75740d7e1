import { getFields, LIMITS, type FieldType } from '@triplicate/form-engine';
import { Platform, StyleSheet, View } from 'react-native';
import { FIELD_TYPE_APPEARANCES } from '../../config/fieldTypes';
import { colors, radii, shadows, spacing } from '../../config/theme';
import { formatCount } from '../../utils/format';
import { addPaperForm, type ImportedDocument } from '../../utils/paperEdits';
import type { FieldSlot } from '../../utils/templateEdits/layoutEdits';
import { AppText, Icon, showToast, Touchable } from '../base';
import { PaperImportButton } from '../paper/PaperImportButton';
import { useBuilderContext } from './BuilderContext';
import type { DragItem } from './drag/DragController';
import { Draggable } from './drag/Draggable';
import { addNewField, addNewSection, FIELD_TYPES, SECTION_APPEARANCE } from './paletteItems';

interface PaletteProps {
  /** In a dialog, the tiles cannot be dragged and a press calls this to close it. */
  onAdded?: () => void;
}

/** A tile for each kind of field: press to add it, or drag it onto the sheet. */
export function Palette({ onAdded }: PaletteProps): React.JSX.Element {
  const { store } = useBuilderContext();

  function addFieldWithinLimit(type: FieldType, slot?: FieldSlot): void {
    if (getFields(store.getState().draft.definition).length < LIMITS.templateFields) {
      addNewField(store, type, slot);
    } else {
      showToast('warning', `A template can have ${formatCount(LIMITS.templateFields, 'field')}`);
    }
  }

  function addPages(document: ImportedDocument): void {
    const { draft, editDraft } = store.getState();
    const definition = addPaperForm(draft.definition, document);
    const firstPage = definition.sections.find(({ page }) => page?.documentId === document.id);
    editDraft(
      { definition },
      { selection: firstPage ? { kind: 'section', sectionId: firstPage.id } : null },
    );
    // On iOS the palette's dialog cannot close while the import's dialog is being dismissed.
    if (Platform.OS !== 'ios') {
      onAdded?.();
    }
  }

  function renderTile(item: DragItem, addItem: () => void): React.JSX.Element {
    const tileProps = {
      'aria-label': `Add ${item.label}`,
      onPress: () => {
        addItem();
        onAdded?.();
      },
      children: (
        <>
          <Icon name={item.icon} size={24} />
          <AppText variant="label" style={styles.label}>
            {item.label}
          </AppText>
        </>
      ),
    };
    return onAdded ? (
      <Touchable
        key={item.label}
        {...tileProps}
        style={[styles.cell, styles.tile, styles.tinted]}
      />
    ) : (
      <Draggable
        key={item.label}
        {...tileProps}
        item={item}
        containerStyle={styles.cell}
        style={styles.tile}
      />
    );
  }

  return (
    <View style={styles.grid}>
      {FIELD_TYPES.map(type =>
        renderTile(
          {
            ...FIELD_TYPE_APPEARANCES[type],
            kind: 'field',
            field: { id: '', type },
            onDrop: slot => addFieldWithinLimit(type, slot),
          },
          () => addFieldWithinLimit(type),
        ),
      )}
      {renderTile(
        { ...SECTION_APPEARANCE, kind: 'section', onDrop: index => addNewSection(store, index) },
        () => addNewSection(store),
      )}
      <View style={styles.fullWidth}>
        <PaperImportButton onImport={addPages} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: 92 },
  tile: {
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  fullWidth: { width: '100%', marginTop: spacing.xs },
  tinted: { backgroundColor: colors.background },
  label: { fontSize: 13, textAlign: 'center' },
});
