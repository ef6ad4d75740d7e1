import { Image, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../config/theme';
import type { Schemas } from '../../services/api/apiTypes';
import { FittedBox } from '../drawing/FittedBox';
import { ZoomableView } from '../drawing/ZoomableView';
import { FullScreenModal } from '../form/FullScreenModal';

/** From this window width, a page that fills the width is legible without zooming. */
const MIN_SCROLLING_WIDTH = 1000;
const MAX_PAGE_WIDTH = 1200;

interface PageViewerProps {
  title: string;
  page: Schemas['OutputPreview']['pages'][number];
  onClose: () => void;
}

/** One page on the whole screen: scrolling in a wide window, and otherwise with pinch zoom. */
export function PageViewer({ title, page, onClose }: PageViewerProps): React.JSX.Element {
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(windowWidth - 2 * spacing.xxl, MAX_PAGE_WIDTH);
  const imageProps = { source: { uri: page.uri }, 'aria-label': title };
  return (
    <FullScreenModal title={title} onClose={onClose} isDark>
      {windowWidth >= MIN_SCROLLING_WIDTH ? (
        <ScrollView tabIndex={0} contentContainerStyle={styles.scroll}>
          <Image {...imageProps} style={{ width, height: (width * page.height) / page.width }} />
        </ScrollView>
      ) : (
        <ZoomableView>
          <FittedBox contentSize={page}>
            {() => <Image {...imageProps} style={styles.fittedImage} />}
          </FittedBox>
        </ZoomableView>
      )}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  scroll: { alignItems: 'center', paddingBottom: spacing.xxl },
  fittedImage: { width: '100%', height: '100%' },
});
