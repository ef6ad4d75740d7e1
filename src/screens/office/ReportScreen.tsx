import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import {
  ActionSheet,
  Button,
  QueryView,
  Screen,
  ScreenScroll,
  showToast,
} from '../../components/base';
import { ReportResults } from '../../components/reports/ReportResults';
import { ReportSettings } from '../../components/reports/ReportSettings';
import { useExportActions } from '../../components/reports/useExportActions';
import { NameDialog } from '../../components/spreadsheets/NameDialog';
import { OfflineBanner } from '../../components/status/OfflineBanner';
import { UnsavedChangesGuard } from '../../components/status/UnsavedChangesGuard';
import {
  useReportCatalog,
  useReportPreview,
  useReportTemplates,
  useSavedReports,
  useSaveReport,
} from '../../hooks/office/useReports';
import type { ScreenProps } from '../../navigation/types';
import { describeError } from '../../utils/describeError';
import {
  createDefinition,
  validateDefinition,
  type ReportDefinition,
} from '../../utils/reportDefinitions';

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): React.JSX.Element {
  const { templateId, reportId } = route.params;
  const catalogQuery = useReportCatalog(templateId);
  const reportsQuery = useSavedReports();
  const templateName = useReportTemplates().data?.find(
    template => template.id === templateId,
  )?.name;
  const savedReport = reportsQuery.data?.find(report => report.id === reportId);
  const saveReport = useSaveReport(savedReport?.id);
  const { isExporting, getExportActions } = useExportActions();
  const [editedDefinition, setEditedDefinition] = useState<ReportDefinition | null>(null);
  const [dialog, setDialog] = useState<'save' | 'export' | null>(null);

  const catalog = catalogQuery.data;
  const initialDefinition = catalog &&
    reportsQuery.data && { ...createDefinition(templateId, catalog), ...savedReport?.definition };
  const definition = editedDefinition ?? initialDefinition;
  const errors = definition ? validateDefinition(definition) : {};
  const validDefinition = definition && Object.keys(errors).length === 0 ? definition : null;
  const previewQuery = useReportPreview(validDefinition);

  function saveDefinition(name: string, reportDefinition: ReportDefinition): void {
    saveReport.mutate(
      { name, definition: reportDefinition },
      {
        onSuccess(report) {
          showToast('success', 'Report saved');
          navigation.setParams({ reportId: report.id });
          setDialog(null);
        },
      },
    );
  }

  return (
    <Screen
      title={savedReport?.name ?? 'New report'}
      subtitle={templateName}
      onBack={navigation.goBack}
      actions={
        <Button
          label="Save"
          variant="secondary"
          disabled={!validDefinition}
          onPress={() => setDialog('save')}
        />
      }
      primaryAction={
        validDefinition !== null && {
          label: 'Export',
          icon: 'download',
          isLoading: isExporting,
          onPress: () => setDialog('export'),
        }
      }
      banner={<OfflineBanner message="Reports need a connection." />}
    >
      <QueryView query={reportsQuery} skeleton="sheet">
        {() => (
          <QueryView query={catalogQuery} skeleton="sheet">
            {loadedCatalog => (
              <ScreenScroll>
                {definition && (
                  <ReportSettings
                    definition={definition}
                    catalog={loadedCatalog}
                    errors={errors}
                    onChange={setEditedDefinition}
                  />
                )}
                {validDefinition && (
                  <QueryView query={previewQuery} isInline>
                    {preview => <ReportResults preview={preview} />}
                  </QueryView>
                )}
              </ScreenScroll>
            )}
          </QueryView>
        )}
      </QueryView>
      {validDefinition && (
        <ActionSheet
          title="Export"
          isVisible={dialog === 'export'}
          actions={getExportActions({ name: savedReport?.name, definition: validDefinition })}
          onClose={() => setDialog(null)}
        />
      )}
      {validDefinition && dialog === 'save' && (
        <NameDialog
          title="Save report"
          initialName={savedReport?.name ?? templateName ?? ''}
          isSaving={saveReport.isPending}
          error={saveReport.error && describeError(saveReport.error)}
          onSave={name => saveDefinition(name, validDefinition)}
          onClose={() => setDialog(null)}
        />
      )}
      <UnsavedChangesGuard hasChanges={!isEqual(definition, initialDefinition)} />
    </Screen>
  );
}
