import type { Annotation, AnnotationColor, PhotoValue } from '@triplicate/form-engine';
import { useState } from 'react';
import { useUndoableState } from '../../hooks/editor/useUndoableState';
import type { AttachmentSource } from '../../services/editing/EditSession';
import { Button, ConfirmDialog } from '../base';
import { FullScreenModal } from '../form/FullScreenModal';
import { AnnotationCanvas } from './AnnotationCanvas';
import type { LabelAnnotation } from './AnnotationLabel';
import { AnnotationToolbar } from './AnnotationToolbar';
import { LabelDialog } from './LabelDialog';

interface PhotoAnnotatorProps {
  source: AttachmentSource;
  photo: PhotoValue;
  onSave: (annotations: Annotation[]) => void;
  onClose: () => void;
}

export function PhotoAnnotator({
  source,
  photo,
  onSave,
  onClose,
}: PhotoAnnotatorProps): React.JSX.Element {
  const {
    value: annotations,
    canUndo,
    updateValue,
    undoUpdate,
  } = useUndoableState(photo.annotations);
  const [color, setColor] = useState<AnnotationColor>('red');
  const [editedLabel, setEditedLabel] = useState<{ index: number; label: LabelAnnotation } | null>(
    null,
  );
  const [isDiscarding, setIsDiscarding] = useState(false);

  /** An `index` past the end appends; no `replacement` removes. */
  function spliceAnnotation(index: number, ...replacement: Annotation[]): void {
    updateValue(list => [...list.slice(0, index), ...replacement, ...list.slice(index + 1)]);
    setEditedLabel(null);
  }

  function startNewLabel(): void {
    const position = { x: Math.round(photo.width / 2), y: Math.round(photo.height / 2) };
    setEditedLabel({
      index: annotations.length,
      label: { kind: 'label', color, text: '', ...position },
    });
  }

  return (
    <FullScreenModal
      title="Annotate photo"
      isDark
      onClose={() => (canUndo ? setIsDiscarding(true) : onClose())}
      actions={
        <Button
          label="Save"
          aria-label="Save photo"
          variant="secondary"
          onPress={() => onSave(annotations)}
        />
      }
    >
      <AnnotationCanvas
        source={source}
        photo={{ ...photo, annotations }}
        color={color}
        onAdd={annotation => updateValue(list => [...list, annotation])}
        onReplace={spliceAnnotation}
        onEditLabel={index =>
          setEditedLabel({ index, label: annotations[index] as LabelAnnotation })
        }
      />
      <AnnotationToolbar
        color={color}
        canUndo={canUndo}
        onColorChange={setColor}
        onAddLabel={startNewLabel}
        onUndo={undoUpdate}
      />
      {editedLabel && (
        <LabelDialog
          initialText={editedLabel.label.text}
          onSave={text => spliceAnnotation(editedLabel.index, { ...editedLabel.label, text })}
          onRemove={() => spliceAnnotation(editedLabel.index)}
          onClose={() => setEditedLabel(null)}
        />
      )}
      {isDiscarding && (
        <ConfirmDialog
          title="Discard your marks?"
          message="The photo stays in the form."
          cancelLabel="Keep drawing"
          confirmLabel="Discard"
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </FullScreenModal>
  );
}
