import { useCallback, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useValueFormatter } from '../../hooks/editor/useValueFormatter';
import type { EditSession } from '../../services/editing/EditSession';
import { PaperFormList } from '../pages/PaperFormList';
import { ChangeNotifier } from './ChangeNotifier';
import { listProblemAddresses } from './focusOrder';
import { FormDialogs, type SendBackOffer } from './FormDialogs';
import { FormList, type FormListHandle } from './FormList';
import { FormViewContext } from './FormViewContext';
import { createFormViewStore } from './formViewStore';
import { KeyboardToolbar } from './KeyboardToolbar';
import { focusNextProblem, ProblemAlert } from './ProblemAlert';
import { ScopedStores } from './scopedStores';
import { SECTION_INDEX_WIDTH, SectionIndex } from './SectionIndex';

// Widths in points at the default text size.
const MIN_GRID_WIDTH = 640;
const MIN_SIDE_INDEX_WIDTH = 1000;
const MIN_TABLE_COLUMN_WIDTH = 110;
export const MAX_SHEET_WIDTH = 1080;
const MIN_INDEX_STRIP_WINDOW_HEIGHT = 600;

export interface FormViewHandle extends Pick<FormListHandle, 'scrollToSection'> {
  /** Returns whether the form can be submitted; if not, shows the alert and the first problem. */
  checkAnswers: () => boolean;
}

interface FormViewProps {
  session: EditSession;
  /** Printed at the top of the sheet, usually the template's name. */
  title: string;
  subtitle?: string;
  /** Adds the section index and progress where there is room for them. */
  hasSectionIndex?: boolean;
  /** Offered to a user who may not clear a signature. */
  sendBack?: SendBackOffer;
  ref?: React.Ref<FormViewHandle>;
}

/** Shows or edits a form. It fills its parent, scrolls by itself, and adapts to its own width. */
export function FormView({
  session,
  title,
  subtitle,
  hasSectionIndex = false,
  sendBack,
  ref,
}: FormViewProps): React.JSX.Element {
  const formatValue = useValueFormatter();
  const [viewStore] = useState(createFormViewStore);
  const scopedStores = useMemo(() => new ScopedStores(session), [session]);
  const context = useMemo(
    () => ({ session, scopedStores, formatValue, viewStore }),
    [session, scopedStores, formatValue, viewStore],
  );
  const hasCheckedAnswers = useStore(viewStore, state => state.hasCheckedAnswers);
  const listRef = useRef<FormListHandle>(null);
  const windowSize = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);

  const width = (measuredWidth || windowSize.width) / Math.max(1, windowSize.fontScale);
  const isStacked = width < MIN_GRID_WIDTH;
  const hasSideIndex = hasSectionIndex && width >= MIN_SIDE_INDEX_WIDTH;
  const hasIndexStrip =
    hasSectionIndex &&
    !isStacked &&
    !hasSideIndex &&
    windowSize.height >= MIN_INDEX_STRIP_WINDOW_HEIGHT;
  const indexWidth = hasSideIndex ? SECTION_INDEX_WIDTH : 0;
  const sheetWidth = Math.min(width - indexWidth, MAX_SHEET_WIDTH);
  const maxColumnCount = Math.floor(sheetWidth / MIN_TABLE_COLUMN_WIDTH);
  const listProps = { title, subtitle, isStacked, maxColumnCount, width: sheetWidth };
  const hasPages = session.template.definition.sections.some(section => section.page);

  const scrollToSection = useCallback((sectionId: string) => {
    listRef.current?.scrollToSection(sectionId);
  }, []);

  function checkAnswers(): boolean {
    Keyboard.dismiss();
    session.commitEdits();
    if (listProblemAddresses(session.store.getState().formState).length === 0) {
      return true;
    }
    viewStore.setState({ hasCheckedAnswers: true, lastProblemKey: null, typingKey: null });
    focusNextProblem(context);
    return false;
  }

  useImperativeHandle(ref, () => ({ checkAnswers, scrollToSection }));

  return (
    <FormViewContext value={context}>
      <ChangeNotifier />
      <View
        style={styles.view}
        onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}
      >
        {hasCheckedAnswers && <ProblemAlert />}
        {hasIndexStrip && <SectionIndex isHorizontal onSelect={scrollToSection} />}
        <View style={[styles.columns, { maxWidth: MAX_SHEET_WIDTH + indexWidth }]}>
          {hasSideIndex && <SectionIndex isHorizontal={false} onSelect={scrollToSection} />}
          {hasPages ? (
            <PaperFormList {...listProps} listRef={listRef} />
          ) : (
            <FormList {...listProps} ref={listRef} showsPages={false} />
          )}
        </View>
        <KeyboardToolbar />
        <FormDialogs sendBack={sendBack} />
      </View>
    </FormViewContext>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  columns: { flex: 1, width: '100%', flexDirection: 'row', alignSelf: 'center' },
});
