import type { Field, Section } from '@triplicate/form-engine';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { Icon } from '../base';
import { InputBox } from '../fields/InputBox';
import { PageView } from '../pages/PageView';
import { GridRow, RuledRow } from '../sheet/GridRow';
import { SectionHeader } from '../sheet/SectionHeader';
import { TableCardRow } from '../tables/TableCardRow';
import { TableFooter } from '../tables/TableFooter';
import { TableGridRow } from '../tables/TableGridRow';
import { TableHeader } from '../tables/TableHeader';
import type { FormItem } from './formItems';
import { useSessionSelector } from './FormViewContext';
import { getInputAccess } from './inputs';

const SECTION_ENTERING = FadeInDown.duration(200);
const SECTION_EXITING = FadeOut.duration(120);

/** The height of a box per unit of its `layout.h`, where its content needs less. */
const GRID_ROW_HEIGHT = 48;

function renderGridField({ id, layout }: Field): React.JSX.Element {
  return (
    <View style={[styles.gridField, { minHeight: layout.h * GRID_ROW_HEIGHT }]}>
      <InputBox fieldId={id} />
    </View>
  );
}

function SectionBand({ section, number }: { section: Section; number: number }): React.JSX.Element {
  const hasLockedField = useSessionSelector(state =>
    section.fields.some(field => getInputAccess(state, field.id) === 'locked'),
  );
  return (
    <SectionHeader
      number={number}
      title={section.title}
      accessory={hasLockedField && <Icon name="lock" size={16} />}
    />
  );
}

function renderContent(item: FormItem): React.JSX.Element {
  switch (item.kind) {
    case 'sectionHeader':
      return <SectionBand section={item.section} number={item.sectionNumber} />;
    case 'page':
      return <PageView section={item.section} page={item.page} />;
    case 'gridRow':
      return <GridRow row={item.row} renderField={renderGridField} />;
    case 'field':
      return (
        <RuledRow style={styles.stackedField}>
          <InputBox fieldId={item.fieldId} />
        </RuledRow>
      );
    case 'tableHeader':
      return (
        <TableHeader
          fieldId={item.fieldId}
          sectionTitle={item.section.title}
          hasCards={item.hasCards}
        />
      );
    case 'tableRow': {
      const Row = item.hasCards ? TableCardRow : TableGridRow;
      return <Row fieldId={item.fieldId} rowId={item.rowId} rowNumber={item.rowNumber} />;
    }
    case 'tableFooter':
      return <TableFooter fieldId={item.fieldId} hasCards={item.hasCards} />;
  }
}

export const FormItemView = memo(function FormItemViewBase({
  item,
}: {
  item: FormItem;
}): React.JSX.Element {
  const content = renderContent(item);
  return item.section.showIf ? (
    <Animated.View entering={SECTION_ENTERING} exiting={SECTION_EXITING}>
      {content}
    </Animated.View>
  ) : (
    content
  );
});

const styles = StyleSheet.create({
  gridField: { flexGrow: 1 },
  stackedField: { flexDirection: 'column' },
});
