import { PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it } from 'node:test';

import { LANGUAGES } from '@/lib/format/languages';
import { appGroup } from '@/widgets/nativeNames.json';

import { readText } from './files';
import { BUILD_NUMBER } from './prebuild';

const APP_TARGET_NAME = 'Tickertile';
const WIDGET_TARGET_NAME = 'TickertileWidgets';
const APP_GROUPS_KEY = 'com.apple.security.application-groups';

export function describeIosProject(projectDirectory: string): void {
  const iosDirectory = path.join(projectDirectory, 'ios');

  function readTarget(name: string): PBXNativeTarget {
    const project = XcodeProject.open(
      path.join(iosDirectory, 'Tickertile.xcodeproj/project.pbxproj'),
    );
    const target = project.rootObject.props.targets.find((other) => other.props.name === name);
    assert.ok(target && PBXNativeTarget.is(target), `The Xcode project has no target ${name}`);
    return target;
  }

  function readSetting(targetName: string, setting: string): string {
    const { buildSettings } = readTarget(targetName).getDefaultConfiguration().props;
    return String(new Map(Object.entries(buildSettings)).get(setting));
  }

  function readPlist(targetName: string, setting: string): Record<string, unknown> {
    return { ...plist.parse(readText(iosDirectory, readSetting(targetName, setting))) };
  }

  describe('the iOS project', () => {
    it("has a WidgetKit extension under the app's bundle identifier", () => {
      assert.equal(
        readSetting(WIDGET_TARGET_NAME, 'PRODUCT_BUNDLE_IDENTIFIER'),
        `${readSetting(APP_TARGET_NAME, 'PRODUCT_BUNDLE_IDENTIFIER')}.widgets`,
      );
      assert.match(
        JSON.stringify(readPlist(WIDGET_TARGET_NAME, 'INFOPLIST_FILE').NSExtension),
        /com\.apple\.widgetkit-extension/,
      );
    });

    it('gives the app and the extension the build number of EAS', () => {
      assert.equal(readPlist(APP_TARGET_NAME, 'INFOPLIST_FILE').CFBundleVersion, BUILD_NUMBER);
      assert.equal(readSetting(WIDGET_TARGET_NAME, 'CURRENT_PROJECT_VERSION'), BUILD_NUMBER);
    });

    it('embeds the extension in the app', () => {
      const embeddedPaths = readTarget(APP_TARGET_NAME)
        .props.buildPhases.filter((phase) => phase.isa === 'PBXCopyFilesBuildPhase')
        .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef.props.path));

      assert.ok(embeddedPaths.includes(`${WIDGET_TARGET_NAME}.appex`));
    });

    it("compiles the Control Center button's intent into the app too", () => {
      assert.match(
        readText(iosDirectory, 'Tickertile.xcodeproj/project.pbxproj'),
        /membershipExceptions = \(\s*"?_shared\/OpenAppIntent\.swift/,
      );
    });

    it('gives the extension the App Group and no other entitlement', () => {
      assert.deepEqual(readPlist(WIDGET_TARGET_NAME, 'CODE_SIGN_ENTITLEMENTS'), {
        [APP_GROUPS_KEY]: [appGroup],
      });
    });

    it('gives the app the same App Group', () => {
      const entitlements = readPlist(APP_TARGET_NAME, 'CODE_SIGN_ENTITLEMENTS');

      assert.deepEqual(entitlements[APP_GROUPS_KEY], [appGroup]);
    });

    it("declares the app's reason for using the App Group's UserDefaults", () => {
      assert.match(readText(iosDirectory, 'Tickertile/PrivacyInfo.xcprivacy'), /1C8F\.1/);
    });

    it('gives the app the iCloud key-value store and no iCloud Drive container', () => {
      const keys = [
        ...Object.keys(readPlist(APP_TARGET_NAME, 'CODE_SIGN_ENTITLEMENTS')),
        ...Object.keys(readPlist(APP_TARGET_NAME, 'INFOPLIST_FILE')),
      ];

      assert.deepEqual(
        keys.filter((key) => /icloud|ubiquit/i.test(key)),
        ['com.apple.developer.ubiquity-kvstore-identifier'],
      );
    });

    it('has the gallery text in every language', () => {
      const catalog = JSON.parse(
        readText(projectDirectory, 'targets/widgets/Localizable.xcstrings'),
      );

      assert.deepEqual(
        new Set(Object.keys(catalog.strings['marketMap.description'].localizations)),
        new Set(LANGUAGES),
      );
    });
  });
}
