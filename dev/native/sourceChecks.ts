import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it } from 'node:test';

import { native } from '@/i18n/locales/en/widgets.json';
import { DOCUMENT_VERSION } from '@/widgets/document/types';
import { appGroup } from '@/widgets/nativeNames.json';
import { LOCK_SCREEN_PRESET, WIDGET_KINDS } from '@/widgets/preset';

import { listMismatches, readInterfaceFields, readSchemaFields } from './expectedFields';
import {
  APP_DIRECTORY,
  listFiles,
  readText,
  ROOT_DIRECTORY,
  WIDGET_TARGET_DIRECTORY,
} from './files';
import { findSyntaxErrorLines, readDecodedFields } from './parseSource';

const SOURCE_DIRECTORIES = ['modules', 'plugins', 'targets'];
const EXTENSIONS = { swift: '.swift', kotlin: '.kt' } as const;

/** Returns the first group of each match of `pattern` in the widget extension's Swift. */
function findInExtension(pattern: RegExp): string[] {
  return listFiles(WIDGET_TARGET_DIRECTORY, '.swift').flatMap((filePath) =>
    [...readText(filePath).matchAll(pattern)].map((match) => match[1] ?? ''),
  );
}

for (const language of ['swift', 'kotlin'] as const) {
  describe(`${language} syntax`, () => {
    const filePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
      listFiles(path.join(APP_DIRECTORY, directory), EXTENSIONS[language]),
    );
    for (const filePath of filePaths) {
      it(path.relative(APP_DIRECTORY, filePath), () => {
        assert.deepEqual(findSyntaxErrorLines(language, readText(filePath)), []);
      });
    }
  });
}

describe('the widget extension', () => {
  it('decodes exactly the fields of the widget document', () => {
    assert.deepEqual(
      readDecodedFields(readText(WIDGET_TARGET_DIRECTORY, 'WidgetDocument.swift')),
      readInterfaceFields(readText(APP_DIRECTORY, 'widgets/document/types.ts')),
    );
  });

  it('decodes only fields that openapi.json declares, with their types', () => {
    const decoded = readDecodedFields(readText(WIDGET_TARGET_DIRECTORY, 'ApiResponses.swift'));
    const { components } = JSON.parse(readText(ROOT_DIRECTORY, 'packages/server/openapi.json'));

    assert.deepEqual(Object.keys(decoded), ['Market', 'MarketReturns', 'Snapshot', 'Movers']);
    assert.deepEqual(
      listMismatches(decoded, readSchemaFields(components.schemas, Object.keys(decoded))),
      [],
    );
  });

  it('reads the current document version', () => {
    assert.deepEqual(findInExtension(/let documentVersion.* = (\d+)/g), [`${DOCUMENT_VERSION}`]);
  });

  it("reads the app's App Group", () => {
    assert.deepEqual(findInExtension(/let appGroup = "(.*)"/g), [appGroup]);
  });

  it('has an intent for each kind', () => {
    assert.deepEqual(findInExtension(/static let kind = "(.*)"/g), WIDGET_KINDS);
  });

  it("reads the Lock Screen preset's document", () => {
    assert.deepEqual(findInExtension(/presetId: "(.*)"/g), [LOCK_SCREEN_PRESET.id]);
  });

  it("recognizes a numeric code by the app's pattern", () => {
    const [pattern] = findInExtension(/let numericCodePattern = #"(.*)"#/g);

    assert.ok(readText(APP_DIRECTORY, 'lib/market/securityNames.ts').includes(`/${pattern}/`));
  });

  it("replaces the ring's name at the preview's age", () => {
    const [maxAge] = findInExtension(/let maxCurrentAgeMilliseconds.* = (.*)/g);
    const preview = readText(APP_DIRECTORY, 'components/features/widgets/LockScreenShapes.tsx');

    assert.ok(preview.includes(`MAX_CURRENT_AGE_MS = ${maxAge};`));
  });

  it('uses exactly the native strings of the catalog', () => {
    const catalogKeys = Object.entries(native).flatMap(([group, texts]) =>
      Object.keys(texts).map((name) => `${group}.${name}`),
    );
    const usedKeys = findInExtension(/"(\w+\.(?:name|shortName|description))"/g);

    assert.deepEqual(new Set(usedKeys), new Set(catalogKeys));
  });
});
