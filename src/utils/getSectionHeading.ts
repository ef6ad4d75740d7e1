import type { Section } from '@triplicate/form-engine';

/** `number` counts from 1. An imported page has none, because its title already numbers it. */
export function getSectionHeading(
  { title, page }: Pick<Section, 'title' | 'page'>,
  number: number,
): string {
  return page ? title : `${number} ${title}`;
}
