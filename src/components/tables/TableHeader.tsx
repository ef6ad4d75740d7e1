import { getFieldState, isNumericField } from '@triplicate/form-engine';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from '../base';
import { useFormViewContext, useScopedSelector } from '../form/FormViewContext';
import { getInputAccess, requireField } from '../form/inputs';
import { getInputScope } from '../form/scopedStores';
import { RuledRow } from '../sheet/GridRow';
import { BoxLabel, RequiredMark } from '../sheet/RuledBox';
import { RowActionColumn, TableColumns } from './TableColumns';

interface TableHeaderProps {
  fieldId: string;
  sectionTitle: string;
  hasCards: boolean;
}

/** The table's label, unless it would only repeat the section's title, and its column labels. */
export function TableHeader({
  fieldId,
  sectionTitle,
  hasCards,
}: TableHeaderProps): React.JSX.Element {
  const { session } = useFormViewContext();
  const field = requireField(session, fieldId);
  const access = useScopedSelector('structure', state => getInputAccess(state, fieldId));
  const isRequired = useScopedSelector(
    getInputScope({ fieldId }),
    state => !state.isReadOnly && getFieldState(state.formState, fieldId).isRequired,
  );
  return (
    <>
      {(field.label !== sectionTitle || isRequired) && (
        <RuledRow style={styles.label}>
          <BoxLabel label={field.label} isRequired={isRequired} isLocked={access === 'locked'} />
        </RuledRow>
      )}
      {!hasCards && (
        <RuledRow>
          <TableColumns
            fieldId={fieldId}
            renderColumn={column => (
              <View style={styles.label}>
                <AppText
                  variant="label"
                  color="label"
                  style={[
                    isNumericField(session.template, fieldId, column.id) && styles.rightAligned,
                    column.type === 'checkbox' && styles.centered,
                  ]}
                >
                  {column.label}
                  {column.required && access === 'editable' && <RequiredMark />}
                </AppText>
              </View>
            )}
          />
          {access === 'editable' && <RowActionColumn />}
        </RuledRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.md, paddingVertical: 7 },
  rightAligned: { textAlign: 'right' },
  centered: { textAlign: 'center' },
});
