import {
  findNameTokens,
  previewExpression,
  type ExpressionInput,
  type ExpressionScope,
} from '@triplicate/form-engine';
import { useState } from 'react';
import { Banner, SwitchRow } from '../base';
import { findInput } from './clauses';
import { ConstantField } from './ConstantField';
import { getInputLabel } from './inputOptions';
import {
  describePreview,
  getDefaultSampleText,
  isToggleSample,
  toSampleValue,
  type Sample,
} from './samples';

interface FormulaPreviewProps {
  scope: ExpressionScope;
  source: string;
  inputs: readonly ExpressionInput[];
  decimals?: number;
}

/** The live result of a valid formula, for sample values that the user can change. */
export function FormulaPreview({
  scope,
  source,
  inputs,
  decimals,
}: FormulaPreviewProps): React.ReactNode {
  const [textsByName, setTextsByName] = useState<ReadonlyMap<string, string>>(new Map());
  const [isEditing, setIsEditing] = useState(false);
  const samples = [...new Set(findNameTokens(source).map(token => token.value))]
    .flatMap(name => findInput(inputs, name) ?? [])
    .map((subject, index): Sample => ({
      subject,
      text: textsByName.get(subject.name) ?? getDefaultSampleText(subject, index),
    }));
  const valuesByInput = new Map(
    samples.map(sample => [sample.subject.input, toSampleValue(sample)]),
  );
  const preview = previewExpression(
    scope,
    source,
    input => valuesByInput.get(input) ?? null,
    decimals,
  );

  function renderSampleField({ subject, text }: Sample): React.JSX.Element {
    const label = `Sample ${getInputLabel(subject)}`;
    const setText = (newText: string): void =>
      setTextsByName(new Map(textsByName).set(subject.name, newText));
    return isToggleSample(subject) ? (
      <SwitchRow
        key={subject.name}
        label={label}
        value={text !== ''}
        onChange={isOn => setText(isOn ? getDefaultSampleText(subject, 0) : '')}
      />
    ) : (
      <ConstantField
        key={subject.name}
        label={label}
        subject={subject}
        value={text}
        onChange={setText}
      />
    );
  }

  const action = { label: isEditing ? 'Hide' : 'Change', onPress: () => setIsEditing(!isEditing) };
  return (
    preview && (
      <>
        <Banner
          isInline
          tone={preview.warning ? 'warning' : 'success'}
          message={describePreview(samples, preview)}
          action={samples.length > 0 ? action : undefined}
        />
        {isEditing && samples.map(renderSampleField)}
      </>
    )
  );
}
