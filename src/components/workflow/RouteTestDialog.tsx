import { getFormValues, type CompiledTemplate } from '@triplicate/form-engine';
import { useState } from 'react';
import { View } from 'react-native';
import { useArchive } from '../../hooks/useArchive';
import { useSampleSession } from '../../hooks/workflow/useSampleSession';
import type { TestSubject } from '../../hooks/workflow/useWorkflows';
import { EMPTY_ARCHIVE_FILTERS } from '../../utils/archiveFilters';
import { getFormHeading } from '../../utils/describeForm';
import { formatListTime, joinDetails } from '../../utils/format';
import { AppText, Button, Dialog, OptionRow, QueryView, SearchField } from '../base';
import { FormView } from '../form/FormView';
import { FullScreenModal } from '../form/FullScreenModal';

const MAX_LISTED_FORM_COUNT = 8;

interface RouteTestDialogProps {
  templateId: string;
  templateName: string;
  template: CompiledTemplate;
  previousSubject: TestSubject | null;
  onSelect: (subject: TestSubject) => void;
  onClose: () => void;
}

function SampleAnswersModal({
  template,
  templateName,
  previousSubject,
  onSelect,
  onClose,
}: RouteTestDialogProps): React.JSX.Element {
  const session = useSampleSession(template, previousSubject?.values);
  const selectAnswers = (): void =>
    onSelect({ label: 'Your sample', values: getFormValues(session.store.getState().formState) });
  return (
    <FullScreenModal
      title="Sample answers"
      onClose={onClose}
      actions={<Button label="Show route" onPress={selectAnswers} />}
    >
      <FormView
        session={session}
        title={templateName}
        subtitle="Fill in only what your routes check. Nothing is saved or sent."
      />
    </FullScreenModal>
  );
}

export function RouteTestDialog(props: RouteTestDialogProps): React.JSX.Element {
  const { templateId, onSelect, onClose } = props;
  const [query, setQuery] = useState('');
  const [isTypingAnswers, setIsTypingAnswers] = useState(false);
  const archive = useArchive({ ...EMPTY_ARCHIVE_FILTERS, templateId, query });
  return (
    <Dialog
      title="Test with a form"
      message="See which route it would take. Nothing is sent."
      overlay={
        isTypingAnswers && (
          <SampleAnswersModal {...props} onClose={() => setIsTypingAnswers(false)} />
        )
      }
      onClose={onClose}
    >
      <Button
        label="Type sample answers"
        icon="edit-note"
        variant="secondary"
        onPress={() => setIsTypingAnswers(true)}
      />
      <SearchField placeholder="Or search submitted forms" value={query} onChangeText={setQuery} />
      <QueryView query={{ ...archive, data: archive.forms }} isInline>
        {forms => (
          <View>
            {forms.length === 0 && (
              <AppText color="muted">
                {query ? 'No form matches your search.' : 'Nobody has submitted this form yet.'}
              </AppText>
            )}
            {forms.slice(0, MAX_LISTED_FORM_COUNT).map(form => (
              <OptionRow
                key={form.id}
                icon="description"
                label={getFormHeading(form)}
                description={joinDetails(
                  form.workOrder,
                  form.ownerName,
                  form.submittedAt && formatListTime(form.submittedAt),
                )}
                onPress={() =>
                  onSelect({ label: form.workOrder ?? getFormHeading(form), formId: form.id })
                }
              />
            ))}
          </View>
        )}
      </QueryView>
    </Dialog>
  );
}
