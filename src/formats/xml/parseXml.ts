import { SaxesParser } from 'saxes';

import type { Job } from '@/core/job';
import { t } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';

import { createElement, type XmlElement } from './element';

const CHARACTERS_PER_STEP = 20_000;
/** Bounds the recursion of the readers. Real files nest about 10 deep. */
const MAX_DEPTH = 100;

/** Receives each element at its end tag, with its text untrimmed. True removes it from the tree. */
export type ElementConsumer = (element: XmlElement, parent: XmlElement) => boolean;

/**
 * Returns the root element of a well-formed document. The parser does not read a DTD, so a
 * reference to any entity other than XML's five is an error and nothing is expanded or fetched.
 */
export function* parseXml(
  text: string,
  consumeElement?: ElementConsumer,
): Job<Outcome<XmlElement>> {
  // Some programs write blank lines before the declaration, which XML forbids.
  const startIndex = Math.max(0, text.search(/\S/));
  const lineOffset = text.slice(0, startIndex).split('\n').length - 1;
  const container = createElement('');
  const openElements = [container];
  const parser = new SaxesParser();
  const appendText = (part: string): void => {
    openElements[openElements.length - 1].text += part;
  };
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', ({ name, attributes }) => {
    if (openElements.length > MAX_DEPTH) parser.fail(`depth exceeds ${MAX_DEPTH}`);
    for (const key in attributes) attributes[key] = attributes[key].trim();
    const element: XmlElement = {
      name: name.slice(name.indexOf(':') + 1),
      attributes,
      children: [],
      text: '',
      lineNumber: parser.line + lineOffset,
    };
    openElements[openElements.length - 1].children.push(element);
    openElements.push(element);
  });
  parser.on('closetag', () => {
    const element = openElements.pop();
    const parent = openElements[openElements.length - 1];
    if (element && consumeElement?.(element, parent)) parent.children.pop();
    else if (element) element.text = element.text.trim();
  });
  parser.on('error', ({ message }) => {
    throw new SyntaxError(message);
  });

  try {
    for (let index = startIndex; index < text.length; index += CHARACTERS_PER_STEP) {
      parser.write(text.slice(index, index + CHARACTERS_PER_STEP));
      yield index / text.length;
    }
    parser.close();
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    const message = t('The file is damaged or incomplete near line {line}', {
      line: parser.line + lineOffset,
    });
    return createFailure('invalidXml', [], message);
  }
  return createSuccess(container.children[0]);
}
