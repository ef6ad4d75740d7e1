import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  PillGroup,
  QueryView,
  Screen,
  ScreenScroll,
} from '../../components/base';
import { ConflictDialog } from '../../components/drafts/ConflictDialog';
import { DraftGuard } from '../../components/drafts/DraftGuard';
import { ContentSettings, PageSettings } from '../../components/outputs/ContentSettings';
import { CustomLayoutSettings } from '../../components/outputs/CustomLayoutSettings';
import { DraftSelect, DraftText } from '../../components/outputs/DraftControls';
import { ExtraDataSettings } from '../../components/outputs/ExtraDataSettings';
import { InvoiceSettings } from '../../components/outputs/InvoiceSettings';
import { OUTPUT_KIND_APPEARANCES } from '../../config/outputKinds';
import { useCloseAfterSave } from '../../hooks/drafts/useCloseAfterSave';
import type { EditedRecord } from '../../hooks/drafts/useDraftForm';
import type { StoredDraft } from '../../hooks/drafts/useStoredDraft';
import { useFormatForm, useSuggestedMapping } from '../../hooks/outputs/useFormatForm';
import { useTemplateDefinition, type FormatTemplate } from '../../hooks/outputs/useFormatSources';
import { useLayout } from '../../hooks/useLayout';
import { useAccount } from '../../hooks/useWorkspaceState';
import { describeOutputError } from '../../utils/outputs/describeOutputError';
import type { FormatDraft } from '../../utils/outputs/formatDraft';
import { styles } from './FormatEditor.styles';
import { FormatPreviewPane } from './FormatPreviewPane';

const TAB_OPTIONS = [
  { value: 'settings', label: 'Settings' },
  { value: 'preview', label: 'Preview' },
] as const;

interface FormatEditorProps {
  record: EditedRecord<FormatDraft>;
  /** Identifies the stored draft until the format has an id. */
  draftId: string;
  restoredDraft: StoredDraft<FormatDraft> | null;
  templates: FormatTemplate[];
  onClose: () => void;
}

/** The settings of one format beside its live preview; on a phone they are two tabs. */
export function FormatEditor({
  record,
  draftId,
  restoredDraft,
  templates,
  onClose,
}: FormatEditorProps): React.JSX.Element {
  const { isPhone } = useLayout();
  const { organisation } = useAccount();
  const [tab, setTab] = useState<'settings' | 'preview'>('settings');
  const { form, base, hasChanges, conflict, ...editor } = useFormatForm(record, restoredDraft);
  // The default values are complete, so the watched draft is never partial.
  const values = useWatch({ control: form.control }) as FormatDraft;
  const { kind, templateId } = values;
  const definitionQuery = useTemplateDefinition(templates.find(({ id }) => id === templateId));
  useSuggestedMapping(form, definitionQuery.data);
  const closeAfterSave = useCloseAfterSave('Format saved', hasChanges);
  const { isSubmitted, errors } = form.formState;
  const { label, description } = OUTPUT_KIND_APPEARANCES[kind];
  const templateOptions = templates.map(({ id, name }) => ({ value: id, label: name }));

  const hasInvalidSettings = isSubmitted && Object.keys(errors).length > 0;
  const saveErrorText = hasInvalidSettings
    ? 'Check the settings that are marked in red.'
    : editor.saveError && describeOutputError(editor.saveError);
  const submitDraft = form.handleSubmit(
    () => editor.saveForm(closeAfterSave),
    () => setTab('settings'),
  );

  return (
    <Screen
      title={record.id === null ? label : record.values.name}
      subtitle={isPhone ? base.id === null && 'New format' : description}
      onBack={onClose}
      actions={<Button label="Save" isLoading={editor.isSaving} onPress={submitDraft} />}
      banner={
        <>
          {saveErrorText && <Banner tone="danger" title="Not saved." message={saveErrorText} />}
          <DraftGuard
            draftKey={{ kind: 'outputFormat', id: base.id ?? draftId }}
            draft={
              hasChanges ? { title: values.name || label, baseVersion: base.version, values } : null
            }
            isRestored={editor.isRestored}
            onDiscard={editor.discardChanges}
          />
        </>
      }
    >
      {conflict && <ConflictDialog subject="format" {...conflict} />}
      {isPhone && (
        <View style={styles.tabs}>
          <PillGroup label="View" options={TAB_OPTIONS} value={tab} onChange={setTab} />
        </View>
      )}
      <FormProvider {...form}>
        <View style={styles.panes}>
          <View
            style={[styles.pane, isPhone ? tab === 'preview' && styles.hidden : styles.sidePane]}
          >
            <ScreenScroll>
              <Card>
                <DraftText
                  name="name"
                  label="Format name"
                  maxLength={100}
                  hint="You choose it by this name in a workflow."
                />
                {kind === 'invoice' && (
                  <DraftSelect
                    name="templateId"
                    label="Template"
                    options={templateOptions}
                    emptyMessage="Publish a template with prices first."
                  />
                )}
              </Card>
              {kind === 'invoice' && templateId !== '' && (
                <QueryView query={definitionQuery} isInline>
                  {definition => (
                    <InvoiceSettings
                      definition={definition}
                      organisationCurrency={organisation.currency}
                    />
                  )}
                </QueryView>
              )}
              {kind === 'custom' && <CustomLayoutSettings definition={definitionQuery.data} />}
              <ContentSettings kind={kind} />
              {kind !== 'xml' && kind !== 'custom' && <PageSettings />}
              <ExtraDataSettings />
            </ScreenScroll>
          </View>
          <FormatPreviewPane
            formatId={base.id}
            templateOptions={templateOptions}
            isVisible={!isPhone || tab === 'preview'}
          />
        </View>
      </FormProvider>
    </Screen>
  );
}
