import { type PageBackground, type Section, sortInReadingOrder } from '@triplicate/form-engine';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { usePageImage } from '../../hooks/usePageImage';
import { Banner } from '../base';
import { RuledRow } from '../sheet/GridRow';
import { isFilledOnPage } from './pageGeometry';
import { PageInput } from './PageInput';

/** An imported page at the width of its parent, with its fields in their printed boxes. */
export function PageView({
  section,
  page,
}: {
  section: Section;
  page: PageBackground;
}): React.JSX.Element {
  const { data: uri, isError, refetch } = usePageImage(page);
  const [width, setWidth] = useState(0);
  const scale = width / page.width;
  return (
    <RuledRow style={styles.frame}>
      {isError && (
        <Banner
          tone="warning"
          message="This page has not been downloaded yet. You can fill it in the list view."
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      <View
        testID={`page-${section.id}`}
        style={[styles.page, { aspectRatio: page.width / page.height }]}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {uri !== undefined && (
          <Image
            source={{ uri }}
            accessible
            role="img"
            aria-label={`${section.title}, as printed`}
            resizeMode="stretch"
            resizeMethod="none"
            style={styles.image}
          />
        )}
        {scale > 0 &&
          sortInReadingOrder(section.fields.filter(isFilledOnPage)).map(
            ({ id, pageRect }) =>
              pageRect && <PageInput key={id} fieldId={id} rect={pageRect} scale={scale} />,
          )}
      </View>
    </RuledRow>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'column' },
  page: { width: '100%', overflow: 'hidden' },
  image: { width: '100%', height: '100%', position: 'absolute' },
});
