/** @jsxImportSource preact */
// Wraps a document's content in an A4 page with a running footer, and writes it out as HTML.
import type { ComponentChildren } from 'preact';
import { render } from 'preact-render-to-string';

import { A4, FAMILIES, PAPER, TYPE } from '../paper';

const FOOTER_CHARACTERS = 90;

interface Frame {
  /** The title that a PDF reader shows. */
  title: string;
  /** Stands at the foot of every page, opposite the page number. */
  footer: string;
}

/** On one line, and cut off with an ellipsis past `most` characters. */
export function shortened(text: string, most: number): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  if (characters.length <= most) return characters.join('');
  return `${characters.slice(0, most - 1).join('')}…`;
}

/** Spells out all but letters and digits, so that no text can end the string or the style sheet. */
function cssString(text: string): string {
  const escaped = text.replace(/[^A-Za-z0-9]/gu, (c) => `\\${c.codePointAt(0)!.toString(16)} `);
  return `"${escaped}"`;
}

// Only web views read this. The body has a fixed width because iOS scales a page to fit its body.
function styleSheet(footer: string): string {
  const { top, right, bottom, left } = A4.margins;
  const foot = `font:${TYPE.footer.size}pt ${FAMILIES.body},sans-serif;color:${PAPER.muted}`;
  return `@page{size:A4;margin:${top}pt ${right}pt ${bottom}pt ${left}pt;
@bottom-left{content:${cssString(footer)};${foot}}
@bottom-right{content:counter(page) " / " counter(pages);white-space:nowrap;${foot}}}
html{-webkit-print-color-adjust:exact;print-color-adjust:exact;-webkit-text-size-adjust:none}
body{margin:0;text-align:left;width:${A4.contentWidth}pt;font-family:${FAMILIES.body},sans-serif}
p{margin:0;overflow-wrap:anywhere;white-space:pre-line;unicode-bidi:plaintext}
table{border-collapse:collapse;table-layout:fixed}
tr{break-inside:avoid}thead{break-inside:avoid}
svg,img{display:inline-block;vertical-align:top}`;
}

export function documentHtml({ title, footer }: Frame, content: ComponentChildren): string {
  const foot = shortened(footer, FOOTER_CHARACTERS);
  return `<!doctype html>${render(
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>{title}</title>
        <style dangerouslySetInnerHTML={{ __html: styleSheet(foot) }} />
      </head>
      <body data-footer={foot}>{content}</body>
    </html>,
  )}`;
}
