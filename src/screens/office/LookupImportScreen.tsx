import { useState } from 'react';
import {
  Button,
  QueryView,
  Screen,
  ScreenScroll,
  showToast,
  TextField,
} from '../../components/base';
import {
  getLookupImportBlocker,
  LookupImportSteps,
} from '../../components/lookups/LookupImportSteps';
import { FooterNote } from '../../components/spreadsheets/FooterNote';
import { MAX_NAME_LENGTH } from '../../components/spreadsheets/NameDialog';
import { SpreadsheetChooser } from '../../components/spreadsheets/SpreadsheetChooser';
import { StepCard } from '../../components/spreadsheets/StepCard';
import { OfflineBanner } from '../../components/status/OfflineBanner';
import { useLookupImport } from '../../hooks/office/useLookupImport';
import { useLookupLists } from '../../hooks/useLookupLists';
import type { ScreenProps } from '../../navigation/types';
import { describeImportError, getImportErrorTexts } from '../../utils/describeImport';
import { capitalize, formatCount } from '../../utils/format';

function suggestListName(fileName: string): string {
  return capitalize(fileName.replace(/\.\w+$/, '').replace(/[_-]+/g, ' ')).slice(
    0,
    MAX_NAME_LENGTH,
  );
}

export function LookupImportScreen({
  navigation,
  route,
}: ScreenProps<'LookupImport'>): React.JSX.Element {
  const replacedListId = route.params?.listId;
  const replacedList = useLookupLists().data?.find(list => list.id === replacedListId);
  const { upload, columns, preview, save } = useLookupImport(replacedListId);
  const [typedName, setTypedName] = useState<string | null>(null);
  const name = typedName ?? suggestListName(upload.fileName ?? '');
  const isNameMissing = !replacedListId && name.trim() === '';

  function saveList(): void {
    save.mutate(name, {
      onSuccess(list) {
        showToast(
          'success',
          `${list.name} saved`,
          `${formatCount(list.rowCount, 'row')}. Devices get them at their next sync.`,
        );
        navigation.goBack();
      },
    });
  }

  function renderFooter(): React.ReactNode {
    if (!preview.data) {
      return null;
    }
    const blocker = isNameMissing
      ? 'Enter a name in step 1.'
      : getLookupImportBlocker(preview.data);
    const outcome = replacedList
      ? `Replaces the current ${formatCount(replacedList.rowCount, 'row')}.`
      : '';
    return (
      <>
        <FooterNote
          text={save.error ? describeImportError(save.error) : (blocker ?? outcome)}
          isError={save.isError}
        />
        <Button
          label={`Import ${formatCount(preview.data.layout.rowCount, 'row')}`}
          disabled={blocker !== null || preview.isFetching || upload.isUploading}
          isLoading={save.isPending}
          onPress={saveList}
        />
      </>
    );
  }

  return (
    <Screen
      title={replacedListId ? 'Update list' : 'Import a list'}
      subtitle={replacedList?.name}
      onBack={navigation.goBack}
      banner={<OfflineBanner message="Importing needs a connection." />}
      footer={renderFooter()}
    >
      <ScreenScroll isNarrow>
        <StepCard
          stepNumber={1}
          title="Choose a spreadsheet"
          description={
            replacedListId
              ? 'Its rows replace the whole list. Forms keep the values that they already have.'
              : 'One row for each customer, part or price, under a row of column names.'
          }
        >
          <SpreadsheetChooser upload={upload} layout={preview.data?.layout} />
          {upload.selection && !replacedListId && (
            <TextField
              label="List name"
              value={name}
              onChangeText={setTypedName}
              maxLength={MAX_NAME_LENGTH}
              error={isNameMissing ? 'Enter a name.' : null}
            />
          )}
        </StepCard>
        {upload.selection && (
          <QueryView query={preview} errorTexts={getImportErrorTexts(preview.error)} isInline>
            {data => <LookupImportSteps preview={data} settings={columns} />}
          </QueryView>
        )}
      </ScreenScroll>
    </Screen>
  );
}
