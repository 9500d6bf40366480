import ts from 'typescript';

import type { FieldTypes } from './parseSource';

const SWIFT_TYPES: Record<string, string> = {
  string: 'String',
  number: 'Double',
  integer: 'Int',
  boolean: 'Bool',
};

function convertTypeNode(node: ts.TypeNode): string {
  if (ts.isArrayTypeNode(node)) return `[${convertTypeNode(node.elementType)}]`;
  if (ts.isUnionTypeNode(node)) {
    const [valueType, nullType] = node.types;
    if (valueType && nullType?.getText() === 'null') return `${convertTypeNode(valueType)}?`;
  }
  if (ts.isTypeReferenceNode(node) && node.typeName.getText() === 'Record') {
    return `[${node.typeArguments?.map(convertTypeNode).join(': ')}]`;
  }
  return SWIFT_TYPES[node.getText()] ?? node.getText();
}

/** Returns the Swift type that decodes each field of each interface in TypeScript `source`. */
export function readInterfaceFields(source: string): FieldTypes {
  const file = ts.createSourceFile('types.ts', source, ts.ScriptTarget.Latest, true);
  return Object.fromEntries(
    file.statements
      .filter(ts.isInterfaceDeclaration)
      .map(({ name, members }) => [
        name.text,
        Object.fromEntries(
          members
            .filter(ts.isPropertySignature)
            .map((member) => [member.name.getText(), member.type && convertTypeNode(member.type)]),
        ),
      ]),
  ) as FieldTypes;
}

export interface JsonSchema {
  $ref?: string;
  type?: string;
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
}

/** A schema that Swift has no struct for decodes as a scalar, or as a dictionary of its fields. */
function convertSchema(
  schema: JsonSchema,
  schemas: Record<string, JsonSchema>,
  structNames: readonly string[],
): string {
  const convert = (other: JsonSchema): string => convertSchema(other, schemas, structNames);
  const referencedName = schema.$ref?.split('/').at(-1);
  if (referencedName) {
    return structNames.includes(referencedName)
      ? referencedName
      : convert(schemas[referencedName] ?? {});
  }
  const [valueSchema, nullSchema] = schema.anyOf ?? [];
  if (valueSchema && nullSchema?.type === 'null') return `${convert(valueSchema)}?`;
  if (schema.items) return `[${convert(schema.items)}]`;
  if (schema.properties) {
    return `[String: ${[...new Set(Object.values(schema.properties).map(convert))].join(' | ')}]`;
  }
  return SWIFT_TYPES[schema.type ?? ''] ?? 'Unknown';
}

/** Returns the Swift type that decodes each field of the OpenAPI schemas named `structNames`. */
export function readSchemaFields(
  schemas: Record<string, JsonSchema>,
  structNames: readonly string[],
): FieldTypes {
  return Object.fromEntries(
    structNames.map((name) => [
      name,
      Object.fromEntries(
        Object.entries(schemas[name]?.properties ?? {}).map(([field, schema]) => [
          field,
          convertSchema(schema, schemas, structNames),
        ]),
      ),
    ]),
  );
}

/** Describes each field of `decoded` that `expected` lacks or gives another type. */
export function listMismatches(decoded: FieldTypes, expected: FieldTypes): string[] {
  return Object.entries(decoded).flatMap(([structName, fields]) =>
    Object.entries(fields).flatMap(([field, type]) => {
      const expectedType = expected[structName]?.[field];
      return type === expectedType
        ? []
        : `${structName}.${field} has type ${type}; expected ${expectedType ?? 'no such field'}`;
    }),
  );
}
