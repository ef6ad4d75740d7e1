import type { Field, FieldType, PageBackground, PageRect, Section } from '@triplicate/form-engine';
import { useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { FIELD_TYPE_APPEARANCES } from '../../config/fieldTypes';
import { usePageImage } from '../../hooks/usePageImage';
import { getInputName } from '../../utils/templateEdits/selection';
import { AppText, IconButton, OptionPicker, Pill, QueryView, Touchable } from '../base';
import { getRectStyle, styles } from './PageDesigner.styles';
import { PageDrawingLayer } from './PageDrawingLayer';
import { SelectedPageBox } from './SelectedPageBox';

const MAX_ZOOM = 4;
const ZOOM_STEP = 0.5;
const MIN_LABELLED_BOX_HEIGHT = 14;

const TYPE_OPTIONS = (Object.keys(FIELD_TYPE_APPEARANCES) as FieldType[])
  .filter(type => type !== 'table')
  .map(type => ({ value: type, ...FIELD_TYPE_APPEARANCES[type] }));

const ERROR_TEXTS = {
  notFound: 'This page is not in your organisation. Import the paper form again.',
};

interface PageDesignerProps {
  section: Section;
  selectedFieldId: string | null | undefined;
  /** Receives a view that covers the selected field's box. */
  selectedBoxRef?: React.Ref<View>;
  invalidFieldIds: ReadonlySet<string>;
  onSelectField: (fieldId: string) => void;
  onMoveField: (fieldId: string, rect: PageRect) => void;
  onDrawField: (type: FieldType, rect: PageRect) => void;
}

/** A label would obscure the printed marks of a checkbox or of radio buttons. */
function isLabelShown({ type, options }: Field, boxHeight: number): boolean {
  const hasMarks = type === 'checkbox' || options?.some(option => option.pageRect);
  return !hasMarks && boxHeight >= MIN_LABELLED_BOX_HEIGHT;
}

function PageCanvas({
  page,
  section,
  selectedFieldId,
  selectedBoxRef,
  invalidFieldIds,
  onSelectField,
  onMoveField,
  onDrawField,
}: PageDesignerProps & { page: PageBackground }): React.JSX.Element {
  const pageImage = usePageImage(page);
  const [availableWidth, setAvailableWidth] = useState(0);
  const [zoom, setZoom] = useState(1);
  const [isDrawing, setIsDrawing] = useState(false);
  const [drawnRect, setDrawnRect] = useState<PageRect | null>(null);
  const scale = (availableWidth * zoom) / page.width;
  const selectedField = section.fields.find(field => field.id === selectedFieldId);
  const selectionHint = selectedField
    ? 'Drag the box or its corner.'
    : 'Select a field to move it.';

  function renderBox(field: Field): React.ReactNode {
    const isInvalid = invalidFieldIds.has(field.id);
    return (
      field.pageRect && (
        <Touchable
          key={field.id}
          aria-label={getInputName(field) + (isInvalid ? ', has a problem' : '')}
          onPress={() => onSelectField(field.id)}
          style={[styles.box, isInvalid && styles.invalidBox, getRectStyle(field.pageRect, scale)]}
        >
          {isLabelShown(field, field.pageRect.height * scale) && (
            <AppText color="focus" allowFontScaling={false} numberOfLines={1} style={styles.label}>
              {field.label}
            </AppText>
          )}
        </Touchable>
      )
    );
  }

  return (
    <View style={styles.designer}>
      <View
        style={styles.toolbar}
        onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
      >
        <Pill
          role="checkbox"
          label="Draw a field"
          icon="highlight-alt"
          isSelected={isDrawing}
          onPress={() => setIsDrawing(!isDrawing)}
        />
        <AppText variant="caption" color="muted" style={styles.hint}>
          {isDrawing ? 'Drag over the box on the page.' : selectionHint}
        </AppText>
        <IconButton
          icon="zoom-out"
          label="Zoom out"
          disabled={zoom === 1}
          onPress={() => setZoom(zoom - ZOOM_STEP)}
        />
        <IconButton
          icon="zoom-in"
          label="Zoom in"
          disabled={zoom === MAX_ZOOM}
          onPress={() => setZoom(zoom + ZOOM_STEP)}
        />
      </View>
      <QueryView query={pageImage} errorTexts={ERROR_TEXTS}>
        {uri => (
          <ScrollView horizontal scrollEnabled={zoom > 1}>
            <View style={{ width: page.width * scale, height: page.height * scale }}>
              <Image
                source={{ uri }}
                aria-label={section.title}
                resizeMode="stretch"
                style={StyleSheet.absoluteFill}
              />
              {section.fields.filter(field => field !== selectedField).map(renderBox)}
              {selectedField?.pageRect && (
                <SelectedPageBox
                  ref={selectedBoxRef}
                  label={getInputName(selectedField)}
                  rect={selectedField.pageRect}
                  page={page}
                  scale={scale}
                  onChange={rect => onMoveField(selectedField.id, rect)}
                />
              )}
              {isDrawing && <PageDrawingLayer page={page} scale={scale} onDraw={setDrawnRect} />}
            </View>
          </ScrollView>
        )}
      </QueryView>
      {drawnRect && (
        <OptionPicker
          title="What goes in this box?"
          options={TYPE_OPTIONS}
          selectedValues={[]}
          onSelect={type => onDrawField(type, drawnRect)}
          onClose={() => {
            setDrawnRect(null);
            setIsDrawing(false);
          }}
        />
      )}
    </View>
  );
}

/** An imported page in the builder, on which fields are drawn, moved and resized. */
export function PageDesigner(props: PageDesignerProps): React.ReactNode {
  const { page } = props.section;
  return page && <PageCanvas {...props} page={page} />;
}
