import { Image, StyleSheet } from 'react-native';
import type { Schemas } from '../../services/api/apiTypes';
import { FittedBox } from '../drawing/FittedBox';
import { ZoomableView } from '../drawing/ZoomableView';
import { FullScreenModal } from '../form/FullScreenModal';

interface PageViewerProps {
  title: string;
  page: Schemas['OutputPreview']['pages'][number];
  onClose: () => void;
}

/** One page on the whole screen, with pinch zoom, since a page is too small to read on a phone. */
export function PageViewer({ title, page, onClose }: PageViewerProps): React.JSX.Element {
  return (
    <FullScreenModal title={title} onClose={onClose} isDark>
      <ZoomableView>
        <FittedBox contentSize={page}>
          {() => <Image source={{ uri: page.uri }} aria-label={title} style={styles.image} />}
        </FittedBox>
      </ZoomableView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({ image: { width: '100%', height: '100%' } });
