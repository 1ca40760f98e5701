// Paints a paragraph with the browser's own fonts, one picture a line, for scripts that ours lack.

export interface Lettering {
  family: string;
  size: number;
  leading: number;
  bold: boolean;
  spacing: number;
  color: string;
  align: string;
}

/** About 430 dots an inch, which prints as sharply as type. */
const PIXELS_PER_POINT = 6;

const RIGHT_TO_LEFT = /^\P{L}*[\p{Script=Hebrew}\p{Script=Arabic}]/u;

const split = (text: string, granularity: 'word' | 'grapheme') =>
  [...new Intl.Segmenter(undefined, { granularity }).segment(text)].map((part) => part.segment);

/** Breaks between words, and inside a word only when it is wider than a line. */
function wrap(paragraph: string, fits: (line: string) => boolean): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of split(paragraph, 'word')) {
    for (const piece of fits(word) ? [word] : split(word, 'grapheme')) {
      if (line && !fits((line + piece).trimEnd())) {
        lines.push(line);
        line = '';
      }
      line += piece;
    }
  }
  return [...lines, line].map((text) => text.trim());
}

export function paintText(text: string, lettering: Lettering, width: number) {
  const { size, leading, bold, color, align } = lettering;
  const canvas = document.createElement('canvas');
  canvas.width = width * PIXELS_PER_POINT;
  canvas.height = leading * PIXELS_PER_POINT;
  const pen = canvas.getContext('2d')!;
  pen.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  pen.font = `${bold ? 600 : 400} ${size}px system-ui, sans-serif`;
  pen.fillStyle = color;
  pen.textAlign = align as CanvasTextAlign;
  pen.textBaseline = 'middle';
  const x = { center: width / 2, right: width }[align] ?? 0;

  const stack = text.split('\n').flatMap((paragraph) => {
    pen.direction = RIGHT_TO_LEFT.test(paragraph) ? 'rtl' : 'ltr';
    return wrap(paragraph, (line) => pen.measureText(line).width <= width).map((line) => {
      pen.clearRect(0, 0, width, leading);
      pen.fillText(line, x, leading / 2);
      return { image: canvas.toDataURL('image/png'), width, height: leading };
    });
  });
  return { stack };
}
