import { escapeUTF8 } from 'entities/escape';

import type { Job } from '@/domain/job';

export interface XmlNode {
  name: string;
  /** Undefined values are omitted. */
  attributes: Partial<Record<string, string>>;
  content: readonly XmlNode[] | string;
}

const LINES_PER_STEP = 500;

/** XML 1.0 cannot hold these characters, even as references. */
export const NON_XML_PATTERN = /[^\t\n\r\x20-\ufffd]/g;

export function createElement(
  name: string,
  attributes: XmlNode['attributes'] = {},
  content: XmlNode['content'] = [],
): XmlNode {
  return { name, attributes, content };
}

/** One element that holds `text`, or none when `text` is empty. */
export function createOptionalElement(name: string, text: string | undefined): XmlNode[] {
  return text ? [createElement(name, {}, text)] : [];
}

/** Tabs and line breaks become references, because a parser normalizes literal ones. */
function escapeText(text: string): string {
  return escapeUTF8(text.replace(NON_XML_PATTERN, ' ')).replace(
    /[\t\n\r]/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

function countLines({ content }: XmlNode): number {
  if (typeof content === 'string' || content.length === 0) return 1;
  return content.reduce((count, child) => count + countLines(child), 2);
}

/** A document to be encoded as UTF-8. The XML libraries serialize in one call, which cannot yield. */
export function* writeXml(root: XmlNode): Job<string> {
  const stepCount = countLines(root) / LINES_PER_STEP + 1;
  const chunks: string[] = [];
  let lines = ['<?xml version="1.0" encoding="UTF-8"?>'];
  const stack = [{ children: [root] as readonly XmlNode[], index: 0, indent: '', endTag: '' }];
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
    const { name, attributes, content } = frame.children[frame.index++];
    const { indent } = frame;
    let tag = `${indent}<${name}`;
    for (const key in attributes) {
      const value = attributes[key];
      if (value !== undefined) tag += ` ${key}="${escapeText(value)}"`;
    }
    if (content.length === 0) {
      lines.push(`${tag}/>`);
    } else if (typeof content === 'string') {
      lines.push(`${tag}>${escapeText(content)}</${name}>`);
    } else {
      lines.push(`${tag}>`);
      const endTag = `${indent}</${name}>`;
      stack.push({ children: content, index: 0, indent: `${indent}  `, endTag });
    }
  }
  return [...chunks, lines.join('\n')].join('\n');
}
