import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FormList, type FormListHandle, type FormListProps } from '../form/FormList';
import { useFormViewContext } from '../form/FormViewContext';
import { MIN_ZOOM } from './pageGeometry';
import { FocusedFieldBar, PageToolbar } from './PageToolbar';
import { ZoomFrame, type ZoomFrameHandle } from './ZoomFrame';

interface PaperFormListProps extends Omit<FormListProps, 'showsPages' | 'ref'> {
  listRef: React.RefObject<FormListHandle | null>;
}

/** A form with imported pages: on the pages themselves, or as a list, which a phone starts in. */
export function PaperFormList({ listRef, ...listProps }: PaperFormListProps): React.JSX.Element {
  const { session, viewStore } = useFormViewContext();
  const [chosenShowsPages, setChosenShowsPages] = useState<boolean | null>(null);
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const zoomFrameRef = useRef<ZoomFrameHandle>(null);
  const showsPages = chosenShowsPages ?? !listProps.isStacked;
  const list = <FormList {...listProps} ref={listRef} showsPages={showsPages} />;

  function switchView(newShowsPages: boolean): void {
    Keyboard.dismiss();
    session.commitEdits();
    viewStore.setState({ focusedKey: null, typingKey: null });
    setChosenShowsPages(newShowsPages);
  }

  return (
    <View style={styles.container}>
      <PageToolbar
        showsPages={showsPages}
        onShowsPagesChange={switchView}
        zoom={zoom}
        onZoomChange={newZoom => zoomFrameRef.current?.zoomTo(newZoom)}
      />
      {showsPages ? (
        <ZoomFrame
          ref={zoomFrameRef}
          zoom={zoom}
          onZoomChange={(newZoom, zoomRatio, focalY) => {
            listRef.current?.anchorNextResize(zoomRatio, focalY);
            setZoom(newZoom);
          }}
        >
          {list}
        </ZoomFrame>
      ) : (
        list
      )}
      {showsPages && <FocusedFieldBar />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
