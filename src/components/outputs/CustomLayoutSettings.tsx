import type { TemplateDefinition } from '@triplicate/form-engine';
import { useRef, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FILE_TYPE_LABELS, type CustomFileType } from '../../config/outputKinds';
import type { FormatDraft } from '../../utils/outputs/formatDraft';
import { getLayoutPlaceholders } from '../../utils/outputs/layoutPlaceholders';
import { STARTER_LAYOUTS } from '../../utils/outputs/starterLayouts';
import { Button, Card, FieldFrame, OptionPicker, PillGroup } from '../base';
import { DraftText } from './DraftControls';
import { styles } from './formatSettings.styles';

const FILE_TYPE_OPTIONS = Object.entries(FILE_TYPE_LABELS).map(([value, label]) => ({
  value: value as CustomFileType,
  label,
}));

const ESCAPING_HINTS: Record<CustomFileType, string> = {
  text: 'Answers are inserted as they were typed.',
  csv: 'Each answer becomes one cell. Quotes are added for you.',
  json: 'Put quotes around each answer. What is inside them is made safe for you.',
  html: 'Answers are made safe for HTML for you.',
  xml: 'Answers are made safe for XML for you.',
};

interface CustomLayoutSettingsProps {
  /** The template whose fields can be inserted. */
  definition: TemplateDefinition | undefined;
}

export function CustomLayoutSettings({ definition }: CustomLayoutSettingsProps): React.JSX.Element {
  const { control, getValues, setValue } = useFormContext<FormatDraft>();
  const fileType = useWatch({ control, name: 'fileType' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selection = useRef({ start: Infinity, end: Infinity });

  function changeFileType(nextFileType: CustomFileType): void {
    if (getValues('templateText') === STARTER_LAYOUTS[fileType]) {
      setValue('templateText', STARTER_LAYOUTS[nextFileType], { shouldDirty: true });
    }
    setValue('fileType', nextFileType, { shouldDirty: true });
  }

  function insertPlaceholder(placeholder: string): void {
    const text = getValues('templateText');
    const textBefore = text.slice(0, selection.current.start) + placeholder;
    const nextText = textBefore + text.slice(selection.current.end);
    selection.current = { start: textBefore.length, end: textBefore.length };
    setValue('templateText', nextText, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card title="File">
      <FieldFrame label="File type">
        <PillGroup
          shape="box"
          label="File type"
          options={FILE_TYPE_OPTIONS}
          value={fileType}
          onChange={changeFileType}
        />
      </FieldFrame>
      <DraftText
        name="templateText"
        label="Layout"
        hint={`Written in the Liquid template language. ${ESCAPING_HINTS[fileType]}`}
        multiline
        maxLength={100_000}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        // The iOS default keyboard turns quotes into curly ones, which Liquid cannot parse.
        keyboardType="ascii-capable"
        inputStyle={styles.layoutInput}
        onSelectionChange={event => (selection.current = event.nativeEvent.selection)}
      />
      <Button
        label="Insert an answer"
        icon="data-object"
        variant="secondary"
        style={styles.inlineButton}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionPicker
          title="Insert an answer"
          options={getLayoutPlaceholders(definition, getValues())}
          selectedValues={[]}
          onSelect={insertPlaceholder}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
