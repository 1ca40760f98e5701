/** @jsxImportSource preact */
// A drawing as inline SVG, in the inks of print.
import { pathAttributes, tenth, textAttributes, type Drawing } from '../drawing';
import { FAMILIES, PRINT_INKS } from '../paper';

interface Props {
  drawing: Drawing;
  /** In points; by default the size that it was drawn for. */
  width?: number;
}

const hyphenated = (attributes: object) =>
  Object.fromEntries(
    Object.entries(attributes).map(([name, value]) => [
      name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`),
      value,
    ]),
  );

export function Figure({ drawing, width = drawing.width }: Props) {
  return (
    <svg
      xmlns="http://www.w3.org/2000/svg"
      width={`${tenth(width)}pt`}
      height={`${tenth((width * drawing.height) / drawing.width)}pt`}
      viewBox={`0 0 ${drawing.width} ${drawing.height}`}
    >
      {drawing.shapes.map((shape, index) =>
        shape.kind === 'path' ? (
          <path key={index} {...hyphenated(pathAttributes(shape, PRINT_INKS))} />
        ) : (
          <text
            key={index}
            {...hyphenated({
              ...textAttributes(shape, PRINT_INKS),
              fontFamily: FAMILIES.body,
              fontWeight: shape.bold ? 'bold' : undefined,
            })}
          >
            {shape.text}
          </text>
        ),
      )}
    </svg>
  );
}
