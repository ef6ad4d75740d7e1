import { getFields } from '@triplicate/form-engine';
import { useState } from 'react';
import {
  AppText,
  Banner,
  IconTile,
  ListCard,
  QueryView,
  Screen,
  ScreenScroll,
} from '../../components/base';
import { PaperImportDialog } from '../../components/paper/PaperImportDialog';
import { TemplateNameDialog } from '../../components/templates/TemplateNameDialog';
import { useCreateTemplate, useImportTemplate } from '../../hooks/templates/useTemplateActions';
import { useStarterTemplates } from '../../hooks/templates/useTemplateQueries';
import { usePaperImport } from '../../hooks/usePaperImport';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/apiTypes';
import type { TemplateDraft } from '../../services/builder/builderStore';
import { describeError } from '../../utils/describeError';
import { formatCount } from '../../utils/format';
import { addPaperForm } from '../../utils/paperEdits';
import { createBlankDefinition } from '../../utils/templateEdits/sectionEdits';
import { styles } from './NewTemplateScreen.styles';

const NOT_A_TEMPLATE_TEXT = 'Choose a file that was exported from the Templates list.';
const DAMAGED_PAGES_TEXT = 'The paper pages in this file are damaged. Export the template again.';
const IMPORT_ERROR_TEXTS = {
  documentDamaged: DAMAGED_PAGES_TEXT,
  documentUnsupported: DAMAGED_PAGES_TEXT,
  invalidTemplateFile: NOT_A_TEMPLATE_TEXT,
  invalidRequest: NOT_A_TEMPLATE_TEXT,
  bodyTooLarge: 'A template file can be at most 64 MB, with 25 MB for each paper form.',
};

export function NewTemplateScreen({ navigation }: ScreenProps<'NewTemplate'>): React.JSX.Element {
  const startersQuery = useStarterTemplates();
  const createTemplate = useCreateTemplate();
  const importTemplate = useImportTemplate();
  const paperImport = usePaperImport();
  const [draft, setDraft] = useState<TemplateDraft | null>(null);

  function openBuilder(template: Schemas['Template'] | null): void {
    if (template) {
      setDraft(null);
      navigation.replace('TemplateBuilder', { templateId: template.id });
    }
  }

  function renderStarter({
    key,
    name,
    description,
    definition,
  }: Schemas['StarterTemplate']): React.JSX.Element {
    return (
      <ListCard
        key={key}
        title={name}
        subtitle={description}
        leading={<IconTile icon="description" />}
        trailing={
          <AppText variant="caption" color="muted">
            {formatCount(getFields(definition).length, 'field')}
          </AppText>
        }
        onPress={() => setDraft({ name, description, definition })}
      />
    );
  }

  return (
    <Screen
      title="New template"
      subtitle="Choose how to start"
      onBack={() => navigation.popTo('Templates')}
      banner={
        importTemplate.error && (
          <Banner
            tone="danger"
            title="The file was not imported."
            message={describeError(importTemplate.error, IMPORT_ERROR_TEXTS)}
          />
        )
      }
    >
      <ScreenScroll isNarrow>
        <ListCard
          title="Blank form"
          subtitle="Add your own sections and fields."
          leading={<IconTile icon="add" tone="info" />}
          onPress={() =>
            setDraft({ name: '', description: '', definition: createBlankDefinition() })
          }
        />
        <ListCard
          title={paperImport.isPending ? 'Reading the PDF…' : 'From a paper form'}
          subtitle="Import a PDF and fill it in on its own pages."
          leading={<IconTile icon="picture-as-pdf" tone="info" />}
          onPress={paperImport.mutate}
        />
        <ListCard
          title={importTemplate.isPending ? 'Importing…' : 'Import a template file'}
          subtitle="Use a template that was exported from Triplicate."
          leading={<IconTile icon="upload" tone="info" />}
          onPress={() => importTemplate.mutate(undefined, { onSuccess: openBuilder })}
        />
        <AppText variant="overline" color="label" role="heading" style={styles.heading}>
          Ready-made templates
        </AppText>
        <QueryView query={startersQuery} isInline>
          {starters => starters.map(renderStarter)}
        </QueryView>
      </ScreenScroll>
      <PaperImportDialog
        paperImport={paperImport}
        onImport={(document, name) =>
          setDraft({
            name,
            description: '',
            definition: addPaperForm(createBlankDefinition(), document),
          })
        }
      />
      {draft && (
        <TemplateNameDialog
          title="Name your template"
          initialName={draft.name}
          confirmLabel="Create"
          request={createTemplate}
          onConfirm={name => createTemplate.mutate({ ...draft, name }, { onSuccess: openBuilder })}
          onClose={() => setDraft(null)}
        />
      )}
    </Screen>
  );
}
