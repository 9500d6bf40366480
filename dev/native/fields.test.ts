import { listMismatches, readInterfaceFields, readSchemaFields } from './expectedFields';
import { findSyntaxErrorLines, readDecodedFields } from './parseSource';

describe('findSyntaxErrorLines', () => {
  it.each([
    ['swift', 'let count = 1\nlet total = (count + \n'],
    ['swift', 'struct Row {\n  let name: String\n'],
    ['kotlin', 'class Tile {\n  fun open( {}\n}\n'],
  ] as const)('reports invalid %s: %j', (language, source) => {
    expect(findSyntaxErrorLines(language, source)).not.toEqual([]);
  });
});

describe('decoded fields', () => {
  it('are the stored properties of Decodable structs only', () => {
    const source = `
      struct Row: Decodable {
        let changes: [String: Double?]
        var isEmpty: Bool { changes.isEmpty }
      }
      struct Theme { let name: String }`;

    expect(readDecodedFields(source)).toEqual({ Row: { changes: '[String: Double?]' } });
  });

  it('take their expected types from an interface', () => {
    const source =
      'interface Row { link: string | null; rects: Rect[]; caps: Record<string, number> }';

    expect(readInterfaceFields(source)).toEqual({
      Row: { link: 'String?', rects: '[Rect]', caps: '[String: Double]' },
    });
  });

  it('mismatch when Swift requires a field that the API can leave null', () => {
    const schemas = {
      Row: { properties: { price: { anyOf: [{ type: 'number' }, { type: 'null' }] } } },
    };

    expect(
      listMismatches({ Row: { price: 'Double' } }, readSchemaFields(schemas, ['Row'])),
    ).toEqual(['Row.price has type Double; expected Double?']);
  });

  it('mismatch when the API has no such field', () => {
    expect(listMismatches({ Row: { cost: 'Double' } }, { Row: {} })).toEqual([
      'Row.cost has type Double; expected no such field',
    ]);
  });
});
