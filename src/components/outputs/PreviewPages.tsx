import { useState } from 'react';
import { ActivityIndicator, Image, View } from 'react-native';
import { colors } from '../../config/theme';
import type { PreviewState } from '../../hooks/outputs/useOutputPreview';
import { formatCount } from '../../utils/format';
import { getErrorCode } from '../../utils/describeError';
import {
  describeOutputError,
  getOutputErrorTexts,
  isPermanentOutputError,
  isWithheldInvoiceCode,
} from '../../utils/outputs/describeOutputError';
import { AppText, Banner, Button, EmptyState, ErrorState, Touchable } from '../base';
import { PageViewer } from './PageViewer';
import { styles } from './PreviewPages.styles';

/** An output as sheets of paper, or as text. It does not scroll by itself. */
export function PreviewPages({ preview }: { preview: PreviewState }): React.JSX.Element {
  const { data, error, isFetching } = preview;
  const [enlargedIndex, setEnlargedIndex] = useState<number | null>(null);

  if (isPermanentOutputError(error)) {
    return (
      <EmptyState
        icon="edit-note"
        tone="warning"
        title={
          isWithheldInvoiceCode(getErrorCode(error))
            ? 'No invoice'
            : 'The layout needs a correction'
        }
        message={describeOutputError(error)}
      />
    );
  }
  if (data === undefined) {
    return error && !isFetching ? (
      <ErrorState error={error} errorTexts={getOutputErrorTexts(error)} onRetry={preview.refetch} />
    ) : (
      <View style={[styles.sheet, styles.placeholder]}>
        <ActivityIndicator color={colors.primary} aria-label="Preparing the preview" />
        <AppText color="muted">Preparing the preview…</AppText>
      </View>
    );
  }

  const remainingPageCount = data.pageCount - data.pages.length;
  const getPageTitle = (index: number): string => `Page ${index + 1} of ${data.pageCount}`;
  return (
    <View style={[styles.pages, isFetching && styles.outdated]} aria-busy={isFetching}>
      {data.pages.map((page, index) => (
        <Touchable
          key={index}
          aria-label={`Enlarge ${getPageTitle(index).toLowerCase()}`}
          onPress={() => setEnlargedIndex(index)}
          style={[styles.sheet, { aspectRatio: page.width / page.height }]}
        >
          <Image
            source={{ uri: page.uri }}
            aria-label={getPageTitle(index)}
            fadeDuration={0}
            style={styles.image}
          />
        </Touchable>
      ))}
      {enlargedIndex !== null && data.pages[enlargedIndex] && (
        <PageViewer
          title={getPageTitle(enlargedIndex)}
          page={data.pages[enlargedIndex]}
          onClose={() => setEnlargedIndex(null)}
        />
      )}
      {data.text !== null && (
        <View style={[styles.sheet, styles.textSheet]}>
          <AppText selectable color={data.text === '' ? 'muted' : 'text'} style={styles.code}>
            {data.text || 'The file is empty.'}
          </AppText>
        </View>
      )}
      {data.isTextTruncated && (
        <AppText variant="caption" color="muted" style={styles.caption}>
          This is the start of the file.
        </AppText>
      )}
      {Boolean(error) && <Banner isInline tone="danger" message={describeOutputError(error)} />}
      {remainingPageCount > 0 && (
        <Button
          label={`Show more (${formatCount(remainingPageCount, 'page')} left)`}
          variant="secondary"
          isLoading={isFetching}
          onPress={preview.loadMorePages}
        />
      )}
    </View>
  );
}
