import { Liquid, LiquidError } from 'liquidjs';

import { UnprocessableError } from '../../../http/errors';
import type { CustomFileType } from '../../formatSchemas';
import type { OutputOrganisation, RenderRequest } from '../types';
import { registerDateFilters } from './liquidDates';
import { escapeOutput, registerEscapingFilters } from './liquidEscapes';
import { DECIMAL_OPERATORS, registerNumberFilters } from './liquidNumbers';
import { createLiquidScope } from './liquidScope';

const RENDER_LIMIT_MS = 10_000;
const MEMORY_LIMIT = 50_000_000;
const MAX_OUTPUT_LENGTH = 20_000_000;

/** The first three read other templates; the last two print without escaping. */
const DISABLED_TAGS = ['include', 'render', 'layout', 'echo', 'cycle'];

function createLiquid(
  fileType: CustomFileType,
  { timeZone, locale }: Pick<OutputOrganisation, 'timeZone' | 'locale'>,
): Liquid {
  const liquid = new Liquid({
    templates: Object.create(null),
    strictFilters: true,
    renderLimit: RENDER_LIMIT_MS,
    memoryLimit: MEMORY_LIMIT,
    timezoneOffset: timeZone,
    locale,
    outputEscape: value => escapeOutput(fileType, value),
    operators: DECIMAL_OPERATORS,
  });
  DISABLED_TAGS.forEach(name => delete liquid.tags[name]);
  registerDateFilters(liquid, timeZone);
  registerNumberFilters(liquid);
  registerEscapingFilters(liquid, fileType);
  return liquid;
}

function toTemplateError(error: unknown): unknown {
  if (!LiquidError.is(error)) {
    return error;
  }
  const [line] = error.token.getPosition();
  const reason = error.message.replace(/, line:\d+, col:\d+$/, '');
  const message = `templateText fails at line ${line}: ${reason}`;
  return new UnprocessableError('invalidOutputTemplate', message, { line, reason });
}

/** Throws `invalidOutputTemplate` if `templateText` does not parse. */
export function checkLiquidSyntax(templateText: string): void {
  try {
    createLiquid('text', { timeZone: 'UTC', locale: 'en' }).parse(templateText);
  } catch (error) {
    throw toTemplateError(error);
  }
}

function checkOutput(text: string, fileType: CustomFileType): void {
  if (text.length > MAX_OUTPUT_LENGTH) {
    const message = `The output has ${text.length} characters; the limit is ${MAX_OUTPUT_LENGTH}`;
    throw new UnprocessableError('outputTooLarge', message);
  }
  if (fileType === 'json') {
    try {
      JSON.parse(text);
    } catch (error) {
      const reason = (error as SyntaxError).message;
      throw new UnprocessableError('invalidJsonOutput', `The output is not JSON: ${reason}`);
    }
  }
}

export function renderLiquid(
  request: RenderRequest,
  templateText: string,
  fileType: CustomFileType,
): string {
  const liquid = createLiquid(fileType, request.organisation);
  try {
    const text = String(liquid.parseAndRenderSync(templateText, createLiquidScope(request)));
    checkOutput(text, fileType);
    return text;
  } catch (error) {
    throw toTemplateError(error);
  }
}
