import { useMemo, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { EmptyState, ScreenScroll, SelectField, type Option } from '../../components/base';
import { PreviewPages } from '../../components/outputs/PreviewPages';
import { useRecentForms } from '../../hooks/outputs/useFormatSources';
import { useOutputPreview } from '../../hooks/outputs/useOutputPreview';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { Schemas } from '../../services/api/apiTypes';
import { formatDate, joinDetails } from '../../utils/format';
import { findDraftErrors } from '../../utils/outputs/findDraftErrors';
import { toFormatInput, type FormatDraft } from '../../utils/outputs/formatDraft';
import { styles } from './FormatEditor.styles';

const PREVIEW_DELAY_MS = 500;

function LivePreview({
  request,
}: {
  request: Schemas['OutputFormatPreviewRequest'];
}): React.JSX.Element {
  const settledRequest = useDebouncedValue(request, PREVIEW_DELAY_MS);
  return <PreviewPages preview={useOutputPreview({ kind: 'format', request: settledRequest })} />;
}

interface FormatPreviewPaneProps {
  /** Null for a new format. */
  formatId: string | null;
  templateOptions: Option[];
  /** A hidden pane keeps the chosen form and requests no preview. */
  isVisible: boolean;
}

/** Previews the draft of the surrounding form on sample answers or on a recent form. */
export function FormatPreviewPane({
  formatId,
  templateOptions,
  isVisible,
}: FormatPreviewPaneProps): React.ReactNode {
  const { control, setValue } = useFormContext<FormatDraft>();
  // The default values are complete, so the watched draft is never partial.
  const draft = useWatch({ control }) as FormatDraft;
  const recentForms = useRecentForms(draft.templateId).data ?? [];
  const [chosenFormId, setChosenFormId] = useState<string | null>(null);
  const formId = recentForms.find(form => form.id === chosenFormId)?.id ?? null;

  const { request, hasErrors } = useMemo(() => {
    // The name is not printed, so typing it renders nothing.
    const previewDraft = { ...draft, name: 'Preview' };
    return {
      hasErrors: findDraftErrors(previewDraft).length > 0,
      request: {
        format: toFormatInput(previewDraft),
        formatId,
        templateId: draft.templateId || null,
        formId,
      },
    };
  }, [draft, formatId, formId]);

  if (!isVisible) {
    return null;
  }

  const formOptions = recentForms.map(form => ({
    value: form.id,
    label: form.title ?? form.templateName,
    description: joinDetails(form.workOrder, form.submittedByName, formatDate(form.submittedAt)),
  }));
  return (
    <View role="region" aria-label="Preview" style={styles.pane}>
      <ScreenScroll isNarrow>
        {templateOptions.length > 0 && (
          <View style={styles.sources}>
            {draft.kind !== 'invoice' && (
              <SelectField
                label="Preview template"
                options={templateOptions}
                value={draft.templateId}
                onChange={templateId => setValue('templateId', templateId)}
                style={styles.source}
              />
            )}
            <SelectField<string | null>
              label="Preview with"
              options={[{ value: null, label: 'Sample answers' }, ...formOptions]}
              value={formId}
              onChange={setChosenFormId}
              style={styles.source}
            />
          </View>
        )}
        {hasErrors ? (
          <EmptyState
            icon="preview"
            title="Finish the settings to see a preview"
            message="A setting is missing or not valid. Press Save to see which."
          />
        ) : (
          <LivePreview request={request} />
        )}
      </ScreenScroll>
    </View>
  );
}
