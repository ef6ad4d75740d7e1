import type { Field, Section } from '@triplicate/form-engine';
import type { View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { BuilderStore } from '../../../services/builder/builderStore';
import type { FieldSlot } from '../../../utils/templateEdits/layoutEdits';
import { getRows } from '../../../utils/templateEdits/rows';
import type { IconName } from '../../base';
import type { Point } from '../../drawing/geometry';
import { findFieldDrop, findSectionDrop, type Frame, type SectionFrame } from './dropTargets';

export type DragItem = { label: string; icon: IconName } & (
  | { kind: 'field'; field: Pick<Field, 'id' | 'type'>; onDrop: (slot: FieldSlot) => void }
  | { kind: 'section'; onDrop: (gapIndex: number) => void }
);

interface DragState {
  item: DragItem | null;
  pointer: Point;
  indicator: Frame | null;
}

/** The scrolling area that holds the sheet. */
export interface SheetViewport {
  view: View;
  scrollBy(distance: number, isAnimated: boolean): void;
}

const TICK_MS = 40;
const AUTO_SCROLL_ZONE = 48;
const AUTO_SCROLL_STEP = 16;
const REVEAL_MARGIN = 24;

export function measureFrame(view: View): Promise<Frame> {
  return new Promise(resolve =>
    view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
  );
}

/** Tracks one drag over the sheet: where it would land, and scrolling near the edges. */
export class DragController {
  readonly store = createStore<DragState>(() => ({
    item: null,
    pointer: { x: 0, y: 0 },
    indicator: null,
  }));
  viewport: SheetViewport | null = null;

  private readonly builder: BuilderStore;
  private readonly viewsByKey = new Map<string, View>();
  private viewportFrame: Frame | null = null;
  private sectionFrames: SectionFrame[] = [];
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(builder: BuilderStore) {
    this.builder = builder;
  }

  /** Returns a ref callback for a section's view or, with `rowIndex`, for one of its rows. */
  createViewRef(sectionId: string, rowIndex?: number): (view: View | null) => void {
    const key = `${sectionId}/${rowIndex}`;
    return view => void (view ? this.viewsByKey.set(key, view) : this.viewsByKey.delete(key));
  }

  findView(sectionId: string, rowIndex?: number): View | undefined {
    return this.viewsByKey.get(`${sectionId}/${rowIndex}`);
  }

  /** Scrolls just enough to show `view`. */
  async revealView(view: View): Promise<void> {
    const { viewport } = this;
    if (viewport) {
      const [frame, bounds] = await Promise.all([measureFrame(view), measureFrame(viewport.view)]);
      const topOffset = frame.y - bounds.y - REVEAL_MARGIN;
      const bottomOverflow = frame.y + frame.height - bounds.y - bounds.height + REVEAL_MARGIN;
      const distance = Math.min(topOffset, Math.max(bottomOverflow, 0));
      if (distance !== 0 && !this.store.getState().item) {
        viewport.scrollBy(distance, true);
      }
    }
  }

  startDrag(item: DragItem, pointer: Point): void {
    this.cancelDrag();
    this.store.setState({ item, pointer });
    void this.measureSheet();
    this.timer = setInterval(() => {
      this.scrollNearEdge();
      void this.measureSheet();
    }, TICK_MS);
  }

  moveDrag(pointer: Point): void {
    const { item } = this.store.getState();
    this.store.setState({ pointer, indicator: this.findDrop(item, pointer)?.indicator ?? null });
  }

  async finishDrag(): Promise<void> {
    const { item, pointer } = this.store.getState();
    this.cancelDrag();
    await this.measureSheet();
    this.findDrop(item, pointer)?.applyDrop();
  }

  cancelDrag(): void {
    clearInterval(this.timer);
    this.store.setState({ item: null, indicator: null });
  }

  private isOverSheet({ x }: Point): boolean {
    const frame = this.viewportFrame;
    return frame !== null && x >= frame.x && x <= frame.x + frame.width;
  }

  private findDrop(
    item: DragItem | null,
    pointer: Point,
  ): { indicator: Frame; applyDrop: () => void } | null {
    if (!item || !this.isOverSheet(pointer)) {
      return null;
    }
    if (item.kind === 'section') {
      const drop = findSectionDrop(this.sectionFrames, pointer);
      return drop && { indicator: drop.indicator, applyDrop: () => item.onDrop(drop.target) };
    }
    const drop = findFieldDrop(this.sectionFrames, pointer, item.field);
    return drop && { indicator: drop.indicator, applyDrop: () => item.onDrop(drop.target) };
  }

  private scrollNearEdge(): void {
    const { pointer } = this.store.getState();
    const frame = this.viewportFrame;
    if (!frame || !this.isOverSheet(pointer)) {
      return;
    }
    if (pointer.y < frame.y + AUTO_SCROLL_ZONE) {
      this.viewport?.scrollBy(-AUTO_SCROLL_STEP, false);
    } else if (pointer.y > frame.y + frame.height - AUTO_SCROLL_ZONE) {
      this.viewport?.scrollBy(AUTO_SCROLL_STEP, false);
    }
  }

  private async measureSection(section: Section, index: number, view: View): Promise<SectionFrame> {
    const rows = getRows(section).flatMap((fields, rowIndex) => {
      const rowView = this.findView(section.id, rowIndex);
      return rowView ? measureFrame(rowView).then(frame => ({ frame, fields })) : [];
    });
    return {
      sectionId: section.id,
      index,
      frame: await measureFrame(view),
      rows: section.page ? null : await Promise.all(rows),
    };
  }

  /** Measures the sections that are mounted; the list keeps only those near the viewport. */
  private async measureSheet(): Promise<void> {
    const measurements = this.builder
      .getState()
      .draft.definition.sections.flatMap((section, index) => {
        const view = this.findView(section.id);
        return view ? this.measureSection(section, index, view) : [];
      });
    this.viewportFrame = this.viewport && (await measureFrame(this.viewport.view));
    this.sectionFrames = await Promise.all(measurements);
    this.moveDrag(this.store.getState().pointer);
  }
}
