import { useState } from 'react';
import {
  ActionMenu,
  AppText,
  Banner,
  ConfirmDialog,
  EmptyState,
  IconTile,
  ListCard,
  OptionPicker,
  QueryView,
  Screen,
  ScreenList,
  showToast,
  type ButtonProps,
} from '../../components/base';
import { useExportActions } from '../../components/reports/useExportActions';
import { OfflineBanner } from '../../components/status/OfflineBanner';
import {
  useDeleteReport,
  useReportTemplates,
  useSavedReports,
} from '../../hooks/office/useReports';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/apiTypes';
import { describeError } from '../../utils/describeError';
import { formatCount, joinDetails } from '../../utils/format';
import { describePeriod } from '../../utils/reportDefinitions';

function DeleteReportDialog({
  report,
  onClose,
}: {
  report: Schemas['SavedReport'];
  onClose: () => void;
}): React.JSX.Element {
  const deletion = useDeleteReport();

  function finishDeletion(): void {
    showToast('success', 'Report deleted');
    onClose();
  }

  return (
    <ConfirmDialog
      title={`Delete “${report.name}”?`}
      message="Only the saved settings are deleted. The forms stay."
      confirmLabel="Delete"
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.error && describeError(deletion.error)}
      onConfirm={() => deletion.mutate(report.id, { onSuccess: finishDeletion })}
      onClose={onClose}
    />
  );
}

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>): React.JSX.Element {
  const reportsQuery = useSavedReports();
  const templatesQuery = useReportTemplates();
  const { isExporting, getExportActions } = useExportActions();
  const [isChoosingTemplate, setIsChoosingTemplate] = useState(false);
  const [reportToDelete, setReportToDelete] = useState<Schemas['SavedReport'] | null>(null);
  const newReportAction: ButtonProps = {
    label: 'New report',
    icon: 'add',
    onPress: () => setIsChoosingTemplate(true),
  };

  function renderReport(report: Schemas['SavedReport']): React.JSX.Element {
    const { id, name, templateName, definition } = report;
    return (
      <ListCard
        title={name}
        subtitle={templateName}
        leading={<IconTile icon="bar-chart" />}
        detail={
          <AppText color="muted">
            {joinDetails(
              describePeriod(definition),
              formatCount(definition.columnKeys.length, 'column'),
            )}
          </AppText>
        }
        onPress={() =>
          navigation.navigate('Report', { templateId: definition.templateId, reportId: id })
        }
        action={
          <ActionMenu
            title={name}
            actions={[
              ...getExportActions({ name, definition }),
              {
                label: 'Delete',
                icon: 'delete',
                isDestructive: true,
                onPress: () => setReportToDelete(report),
              },
            ]}
          />
        }
      />
    );
  }

  return (
    <Screen
      title="Reports"
      subtitle="Totals and exports of submitted forms"
      primaryAction={Boolean(reportsQuery.data?.length) && newReportAction}
      banner={
        <>
          <OfflineBanner message="Reports need a connection." />
          {isExporting && <Banner tone="info" icon="download" message="Preparing the export…" />}
        </>
      }
    >
      <QueryView query={reportsQuery}>
        {reports => (
          <ScreenList
            data={reports}
            keyExtractor={report => report.id}
            renderItem={({ item }) => renderReport(item)}
            ListEmptyComponent={
              <EmptyState
                icon="bar-chart"
                title="No saved reports"
                message="Choose a template, a period and columns to see totals, and export them as a spreadsheet or PDF."
                action={newReportAction}
              />
            }
          />
        )}
      </QueryView>
      {isChoosingTemplate && (
        <OptionPicker
          title="Report on which template?"
          options={(templatesQuery.data ?? []).map(({ id, name, isRetired }) => ({
            value: id,
            label: name,
            description: isRetired ? 'Retired' : undefined,
            icon: 'description' as const,
          }))}
          selectedValues={[]}
          emptyMessage={
            templatesQuery.error
              ? describeError(templatesQuery.error)
              : templatesQuery.data
                ? 'No template has been published yet.'
                : 'Loading…'
          }
          onSelect={templateId => navigation.navigate('Report', { templateId })}
          onClose={() => setIsChoosingTemplate(false)}
        />
      )}
      {reportToDelete && (
        <DeleteReportDialog report={reportToDelete} onClose={() => setReportToDelete(null)} />
      )}
    </Screen>
  );
}
