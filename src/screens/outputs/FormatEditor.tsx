import { useEffect, useState } from 'react';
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
  showToast,
} from '../../components/base';
import { ContentSettings, PageSettings } from '../../components/outputs/ContentSettings';
import { CustomLayoutSettings } from '../../components/outputs/CustomLayoutSettings';
import { DraftSelect, DraftText } from '../../components/outputs/DraftControls';
import { ExtraDataSettings } from '../../components/outputs/ExtraDataSettings';
import { InvoiceSettings } from '../../components/outputs/InvoiceSettings';
import { UnsavedChangesGuard } from '../../components/status/UnsavedChangesGuard';
import { OUTPUT_KIND_APPEARANCES } from '../../config/outputKinds';
import { useFormatForm, useSuggestedMapping } from '../../hooks/outputs/useFormatForm';
import { useTemplateDefinition, type FormatTemplate } from '../../hooks/outputs/useFormatSources';
import { useSaveOutputFormat } from '../../hooks/outputs/useOutputFormats';
import { useLayout } from '../../hooks/useLayout';
import { useAccount } from '../../hooks/useWorkspaceState';
import { describeOutputError } from '../../utils/outputs/describeOutputError';
import { toFormatInput, type FormatDraft } from '../../utils/outputs/formatDraft';
import { styles } from './FormatEditor.styles';
import { FormatPreviewPane } from './FormatPreviewPane';

const TAB_OPTIONS = [
  { value: 'settings', label: 'Settings' },
  { value: 'preview', label: 'Preview' },
] as const;

interface FormatEditorProps {
  /** Null for a new format. */
  formatId: string | null;
  initialDraft: FormatDraft;
  templates: FormatTemplate[];
  onClose: () => void;
}

/** The settings of one format beside its live preview; on a phone they are two tabs. */
export function FormatEditor({
  formatId,
  initialDraft,
  templates,
  onClose,
}: FormatEditorProps): React.JSX.Element {
  const { isPhone } = useLayout();
  const { organisation } = useAccount();
  const [tab, setTab] = useState<'settings' | 'preview'>('settings');
  const form = useFormatForm(initialDraft);
  const templateId = useWatch({ control: form.control, name: 'templateId' });
  const definitionQuery = useTemplateDefinition(templates.find(({ id }) => id === templateId));
  useSuggestedMapping(
    form,
    definitionQuery.data,
    initialDraft.invoice.lines.length > 0 ? initialDraft.templateId : null,
  );
  const save = useSaveOutputFormat(formatId);
  const { isDirty, isSubmitted, errors } = form.formState;
  const { kind } = initialDraft;
  const { label, description } = OUTPUT_KIND_APPEARANCES[kind];
  const templateOptions = templates.map(({ id, name }) => ({ value: id, label: name }));

  // Closing waits for the render in which the guard no longer asks about changes.
  useEffect(() => {
    if (save.isSuccess) {
      onClose();
    }
  }, [save.isSuccess, onClose]);

  const hasInvalidSettings = isSubmitted && Object.keys(errors).length > 0;
  const saveErrorText = hasInvalidSettings
    ? 'Check the settings that are marked in red.'
    : save.error && describeOutputError(save.error);
  const submitDraft = form.handleSubmit(
    draft =>
      save.mutate(toFormatInput(draft), {
        onSuccess: format => showToast('success', 'Format saved', format.name),
      }),
    () => setTab('settings'),
  );

  return (
    <Screen
      title={formatId === null ? label : initialDraft.name}
      subtitle={isPhone ? formatId === null && 'New format' : description}
      onBack={onClose}
      actions={<Button label="Save" isLoading={save.isPending} onPress={submitDraft} />}
      banner={saveErrorText && <Banner tone="danger" title="Not saved." message={saveErrorText} />}
    >
      <UnsavedChangesGuard hasChanges={isDirty && !save.isSuccess} />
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
            formatId={formatId}
            templateOptions={templateOptions}
            isVisible={!isPhone || tab === 'preview'}
          />
        </View>
      </FormProvider>
    </Screen>
  );
}
