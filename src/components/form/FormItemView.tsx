import {
  type Field,
  GRID_COLUMN_COUNT,
  isSectionVisible,
  type Section,
} from '@triplicate/form-engine';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { getSectionHeading } from '../../utils/getSectionHeading';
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
import { useFormViewContext, useScopedSelector } from './FormViewContext';
import { getInputAccess } from './inputs';

const SECTION_ENTERING = FadeInDown.duration(200);
const SECTION_EXITING = FadeOut.duration(120);
const GRID_UNIT_HEIGHT = 48;

function renderGridField({ id, layout }: Field): React.JSX.Element {
  return <InputBox fieldId={id} widthFraction={layout.w / GRID_COLUMN_COUNT} />;
}

function SectionBand({ section, number }: { section: Section; number: number }): React.JSX.Element {
  const hasLockedField = useScopedSelector('structure', state =>
    section.fields.some(field => getInputAccess(state, field.id) === 'locked'),
  );
  return (
    <SectionHeader
      title={getSectionHeading(section, number)}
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
      return <GridRow row={item.row} renderField={renderGridField} unitHeight={GRID_UNIT_HEIGHT} />;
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

/** Animates when an answer shows or hides the section, but not on opening, scrolling or closing. */
function SectionTransition({
  sectionId,
  children,
}: React.PropsWithChildren<{ sectionId: string }>): React.JSX.Element {
  const { viewStore } = useFormViewContext();
  const [isAppearing] = useState(
    () => viewStore.getState().listedKeys?.includes(sectionId) === false,
  );
  const isVisible = useScopedSelector('structure', state =>
    isSectionVisible(state.formState, sectionId),
  );
  return (
    <Animated.View
      entering={isAppearing ? SECTION_ENTERING : undefined}
      exiting={isVisible ? undefined : SECTION_EXITING}
    >
      {children}
    </Animated.View>
  );
}

export const FormItemView = memo(function FormItemViewBase({
  item,
}: {
  item: FormItem;
}): React.JSX.Element {
  const content = renderContent(item);
  return item.section.showIf ? (
    <SectionTransition sectionId={item.section.id}>{content}</SectionTransition>
  ) : (
    content
  );
});

const styles = StyleSheet.create({
  stackedField: { flexDirection: 'column' },
});
