import { escapeUTF8 } from 'entities/escape';

import type { Job } from '@/core/job';
import { computeSum } from '@/core/statistics';

import { createElement, type XmlElement } from '../xml/element';

const LINES_PER_STEP = 500;

/** XML 1.0 cannot hold these characters, even as references. */
export const NON_XML_PATTERN = /[^\t\n\r\x20-\ufffd]/g;

/** One element that holds `text`, or none when `text` is empty. */
export function createOptionalElement(name: string, text: string | undefined): XmlElement[] {
  return text ? [createElement(name, {}, text)] : [];
}

/** Tabs and line breaks become references, because a parser normalizes literal ones. */
function escapeText(text: string): string {
  return escapeUTF8(text.replace(NON_XML_PATTERN, ' ')).replace(
    /[\t\n\r]/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

function countLines({ children }: XmlElement): number {
  if (children.length === 0) return 1;
  return 2 + computeSum(children, countLines);
}

/**
 * A document to be encoded as UTF-8. Undefined attributes are omitted. XML libraries serialize a
 * tree in one call, which cannot yield.
 */
export function* writeXml(root: XmlElement): Job<string> {
  const stepCount = countLines(root) / LINES_PER_STEP + 1;
  const chunks: string[] = [];
  let lines = ['<?xml version="1.0" encoding="UTF-8"?>'];
  const stack = [{ children: [root], index: 0, indent: '', endTag: '' }];
  while (stack.length > 0) {
    if (lines.length >= LINES_PER_STEP) {
      chunks.push(lines.join('\n'));
      lines = [];
      yield chunks.length / stepCount;
    }
    const frame = stack[stack.length - 1];
    if (frame.index === frame.children.length) {
      lines.push(frame.endTag);
      stack.pop();
      continue;
    }
    const { name, attributes, children, text } = frame.children[frame.index++];
    const { indent } = frame;
    let tag = `${indent}<${name}`;
    for (const key in attributes) {
      const value = attributes[key];
      if (value !== undefined) tag += ` ${key}="${escapeText(value)}"`;
    }
    if (children.length === 0) {
      lines.push(text === '' ? `${tag}/>` : `${tag}>${escapeText(text)}</${name}>`);
    } else {
      lines.push(`${tag}>`);
      const endTag = `${indent}</${name}>`;
      stack.push({ children, index: 0, indent: `${indent}  `, endTag });
    }
  }
  return [...chunks, lines.join('\n')].join('\n');
}
