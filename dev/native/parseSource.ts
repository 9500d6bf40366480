import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

export type NativeLanguage = 'kotlin' | 'swift';

/** The Swift type of each field, by struct name and field name. */
export type FieldTypes = Record<string, Record<string, string>>;

function listInvalidNodes(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  // The parser recovers from a missing token by inserting an empty one.
  const isMissingToken = node.isLeaf() && start.index === end.index && !node.isNamed();
  if (node.kind() === 'ERROR' || isMissingToken) return [node];
  return node.children().flatMap(listInvalidNodes);
}

/** Returns the one-based line of each syntax error that tree-sitter finds. */
export function findSyntaxErrorLines(language: NativeLanguage, source: string): number[] {
  return listInvalidNodes(parse(language, source).root()).map(
    (node) => node.range().start.line + 1,
  );
}

function findChild(node: SgNode | null | undefined, kind: string): SgNode | undefined {
  return node?.children().find((child) => child.kind() === kind);
}

function readStoredFields(struct: SgNode): Record<string, string> {
  const properties = (findChild(struct, 'class_body')?.children() ?? []).filter(
    (child) => child.kind() === 'property_declaration' && !findChild(child, 'computed_property'),
  );
  return Object.fromEntries(
    properties.map((property) => [
      findChild(property, 'pattern')?.text(),
      findChild(property, 'type_annotation')?.text().replace(/^:\s*/, ''),
    ]),
  );
}

/** Returns the stored fields of each `Decodable` or `Codable` struct in Swift `source`. */
export function readDecodedFields(source: string): FieldTypes {
  const structs = parse('swift', source)
    .root()
    .findAll({
      rule: {
        kind: 'class_declaration',
        has: { kind: 'inheritance_specifier', regex: '^(Decodable|Codable)$' },
      },
    });
  return Object.fromEntries(
    structs.map((struct) => [
      findChild(struct, 'type_identifier')?.text(),
      readStoredFields(struct),
    ]),
  );
}
