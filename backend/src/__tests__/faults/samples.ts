import { z } from 'zod';

type Shape = z.core.JSONSchema.JSONSchema;
type Path = (string | number)[];

const TEXTS = [
  'Some text',
  'ann@example.org',
  '2027-03-09',
  '2027-03-09T19:00:00Z',
  '19:00',
  '123456',
  'https://example.org/',
];
const ANY_ID = '00000000-0000-4000-8000-000000000000';

export function shapeOf(schema: z.ZodType): Shape {
  return z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
}

const firstChoice = (shape: Shape): Shape => (shape.anyOf ?? shape.oneOf)?.[0] ?? shape;

/** A value that fits `shape`, with `known` values for the fields that have one. */
export function sampleOf(given: Shape, known: Record<string, unknown>, name = ''): unknown {
  const shape = firstChoice(given);
  if (shape.enum) return shape.enum[0];
  if ('const' in shape) return shape.const;
  if (name in known) return known[name];
  switch (shape.type) {
    case 'object':
      return Object.fromEntries(
        (shape.required ?? []).map((key) => [
          key,
          sampleOf((shape.properties?.[key] as Shape) ?? {}, known, key),
        ]),
      );
    case 'array':
      return Array.from({ length: shape.minItems || 1 }, (_item, index) => {
        const item = sampleOf(shape.items as Shape, known, name.replace(/s$/, ''));
        return item === TEXTS[0] ? `${item} ${index}` : item;
      });
    case 'boolean':
      return true;
    case 'integer':
    case 'number':
      return Math.max(shape.minimum ?? 1, 1);
    default:
      return [...TEXTS, ANY_ID].find((text) => new RegExp(shape.pattern ?? '').test(text));
  }
}

/** The path of every field, at any depth, optional ones included. */
export function fieldsOf(given: Shape, above: Path = []): Path[] {
  const shape = firstChoice(given);
  const children: [string | number, Shape][] =
    shape.type === 'array'
      ? [[0, shape.items as Shape]]
      : (Object.entries(shape.properties ?? {}) as [string, Shape][]);
  return children.flatMap(([key, child]) => [[...above, key], ...fieldsOf(child, [...above, key])]);
}

export function withField(whole: unknown, [key, ...rest]: Path, value: unknown): unknown {
  if (key === undefined) return value;
  if (typeof key === 'number') {
    const [first, ...others] = Array.isArray(whole) ? whole : [];
    return [withField(first, rest, value), ...others];
  }
  const fields = (whole ?? {}) as Record<string, unknown>;
  return { ...fields, [key]: withField(fields[key], rest, value) };
}
