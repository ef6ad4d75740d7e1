import { useController, useFormContext, type FieldPathByValue } from 'react-hook-form';
import { View } from 'react-native';
import type { FormatDraft } from '../../utils/outputs/formatDraft';
import {
  AppText,
  ControlledTextField,
  IconButton,
  SelectField,
  SwitchRow,
  type Option,
  type TextFieldProps,
} from '../base';
import { styles } from './formatSettings.styles';

type TextPath = FieldPathByValue<FormatDraft, string>;

export function DraftText(props: TextFieldProps & { name: TextPath }): React.JSX.Element {
  return <ControlledTextField control={useFormContext<FormatDraft>().control} {...props} />;
}

interface DraftSelectProps extends Pick<TextFieldProps, 'label' | 'hint' | 'style'> {
  name: TextPath;
  options: Option[];
  /** Makes the choice optional, and names the empty choice. */
  noneLabel?: string;
  emptyMessage?: string;
  onSelect?: (value: string) => void;
}

export function DraftSelect({
  name,
  options,
  noneLabel,
  emptyMessage = 'The template has no field of a suitable type.',
  onSelect,
  ...frameProps
}: DraftSelectProps): React.JSX.Element {
  const { field, fieldState } = useController<FormatDraft, TextPath>({ name });
  return (
    <SelectField
      {...frameProps}
      options={noneLabel === undefined ? options : [{ value: '', label: noneLabel }, ...options]}
      emptyMessage={emptyMessage}
      value={field.value}
      error={fieldState.error?.message}
      onChange={value => {
        field.onChange(value);
        onSelect?.(value);
      }}
    />
  );
}

interface DraftSwitchProps {
  name: FieldPathByValue<FormatDraft, boolean>;
  label: string;
  description?: string;
}

export function DraftSwitch({ name, ...rowProps }: DraftSwitchProps): React.JSX.Element {
  const { field } = useController<FormatDraft, DraftSwitchProps['name']>({ name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}

/** A shaded box around the controls of one item in a list. */
export function RemovableGroup({
  title,
  onRemove,
  children,
}: React.PropsWithChildren<{ title: string; onRemove: () => void }>): React.JSX.Element {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <View style={styles.groupHeader}>
        <AppText variant="overline" color="label">
          {title}
        </AppText>
        <IconButton
          icon="delete-outline"
          label={`Remove ${title}`}
          color="muted"
          onPress={onRemove}
        />
      </View>
      {children}
    </View>
  );
}

export function toInputOptions(inputs: readonly { id: string; label: string }[]): Option[] {
  return inputs.map(({ id, label }) => ({ value: id, label }));
}
