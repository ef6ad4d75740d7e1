import { useState } from 'react';
import { EmptyState, QueryView, Screen, ScreenScroll } from '../../components/base';
import { DraftLoader } from '../../components/drafts/DraftLoader';
import { OutputKindList } from '../../components/outputs/OutputKindList';
import type { OutputKind } from '../../config/outputKinds';
import { useFormatTemplates } from '../../hooks/outputs/useFormatSources';
import { useOutputFormats } from '../../hooks/outputs/useOutputFormats';
import { useAccount } from '../../hooks/useWorkspaceState';
import type { ScreenProps } from '../../navigation/types';
import { createFormatDraft, toFormatDraft } from '../../utils/outputs/formatDraft';
import { FormatEditor } from '../outputs/FormatEditor';

export function OutputFormatEditorScreen({
  navigation,
  route,
}: ScreenProps<'OutputFormatEditor'>): React.JSX.Element {
  const { formatId, copiedFormatId, templateId } = route.params ?? {};
  const { organisation } = useAccount();
  const [newKind, setNewKind] = useState<OutputKind | null>(null);
  const formatsQuery = useOutputFormats();
  const templatesQuery = useFormatTemplates();
  const sourceFormatId = formatId ?? copiedFormatId;
  const sourceFormat = formatsQuery.data?.find(format => format.id === sourceFormatId);

  if (sourceFormatId === undefined && newKind === null) {
    return (
      <Screen title="New format" subtitle="What should a form become?" onBack={navigation.goBack}>
        <ScreenScroll isNarrow>
          <OutputKindList onSelect={setNewKind} />
        </ScreenScroll>
      </Screen>
    );
  }

  const draft = sourceFormat
    ? toFormatDraft(sourceFormat)
    : newKind && createFormatDraft(newKind, organisation.locale);
  const templates = templatesQuery.data;
  if (!draft || !templates) {
    return (
      <Screen title="Output format" onBack={navigation.goBack}>
        <QueryView<unknown> query={draft ? templatesQuery : formatsQuery} skeleton="sheet">
          {() => (
            <EmptyState
              icon="search-off"
              title="This format no longer exists"
              action={{ label: 'Go back', variant: 'secondary', onPress: navigation.goBack }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  // An invoice belongs to its template, so one is preselected only when there is no choice.
  const canPreselect = draft.kind !== 'invoice' || templates.length === 1;
  const defaultTemplate =
    templates.find(template => template.id === templateId) ??
    (canPreselect ? templates[0] : undefined);
  const values = {
    ...draft,
    name: copiedFormatId ? `${draft.name} copy` : draft.name,
    templateId: draft.templateId || (defaultTemplate?.id ?? ''),
  };
  const record =
    formatId && sourceFormat
      ? { id: formatId, version: sourceFormat.updatedAt, values }
      : { id: null, version: null, values };
  const draftId = formatId ?? `new/${copiedFormatId ?? draft.kind}`;
  return (
    <DraftLoader
      draftKey={{ kind: 'outputFormat', id: draftId }}
      screenTitle="Output format"
      savedValues={values}
    >
      {restoredDraft => (
        <FormatEditor
          {...{ record, draftId, restoredDraft, templates }}
          onClose={navigation.goBack}
        />
      )}
    </DraftLoader>
  );
}
