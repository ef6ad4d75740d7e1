import { QueryView, Screen, showToast } from '../../components/base';
import { TemplateBuilder } from '../../components/builder/TemplateBuilder';
import { useWorkingCopy } from '../../hooks/templates/useTemplateQueries';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/apiTypes';

export function TemplateBuilderScreen({
  navigation,
  route: { params },
}: ScreenProps<'TemplateBuilder'>): React.JSX.Element {
  const templateQuery = useWorkingCopy(params.templateId);
  const showList = (): void => navigation.popTo('Templates');

  function finishPublishing({ name, latestVersion }: Schemas['Template']): void {
    showToast('success', `${name} is published`, `Version ${latestVersion} is under New form.`);
    showList();
  }

  if (!templateQuery.data) {
    return (
      <Screen title="Template" onBack={showList}>
        <QueryView query={templateQuery} skeleton="sheet">
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <TemplateBuilder
      key={params.templateId}
      workingCopy={templateQuery.data}
      startsPublishing={params.action === 'publish'}
      onBack={showList}
      onPublished={finishPublishing}
    />
  );
}
