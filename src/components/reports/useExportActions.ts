import { useExportReport, type ExportRequest } from '../../hooks/office/useReports';
import { describeError } from '../../utils/describeError';
import { showToast, type MenuAction } from '../base';

const ERROR_TEXTS = {
  reportTooLong: 'A PDF holds up to 2,000 lines. Choose a shorter period, or export a spreadsheet.',
  reportTooWide: 'A PDF holds up to 12 columns. Choose fewer columns, or export a spreadsheet.',
};

interface ExportActions {
  isExporting: boolean;
  getExportActions(report: Omit<ExportRequest, 'format'>): MenuAction[];
}

export function useExportActions(): ExportActions {
  const { mutate, isPending } = useExportReport();

  function exportReport(request: ExportRequest): void {
    mutate(request, {
      onSuccess: fileName => fileName && showToast('success', 'Report exported', fileName),
      onError: error =>
        showToast('danger', 'The report was not exported', describeError(error, ERROR_TEXTS)),
    });
  }

  return {
    isExporting: isPending,
    getExportActions: report => [
      {
        label: 'Export spreadsheet',
        description: 'A CSV file that opens in Excel',
        icon: 'table-chart',
        disabled: isPending,
        onPress: () => exportReport({ ...report, format: 'csv' }),
      },
      {
        label: 'Export PDF',
        description: 'For printing or sending',
        icon: 'picture-as-pdf',
        disabled: isPending,
        onPress: () => exportReport({ ...report, format: 'pdf' }),
      },
    ],
  };
}
