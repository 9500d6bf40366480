import { AndroidConfig, XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import { LANGUAGES } from '@/lib/format/languages';
import { androidProviders } from '@/widgets/nativeNames.json';

import { listFiles, readText } from './files';

const PACKAGE_NAME = 'app.tickertile';
const PROVIDER_NAMES = Object.values(androidProviders);

export function describeAndroidProject(projectDirectory: string): void {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');

  async function readApplication(): Promise<AndroidConfig.Manifest.ManifestApplication> {
    const manifestPath = path.join(mainDirectory, 'AndroidManifest.xml');
    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  }

  async function readProviderAttributes(name: string): Promise<Record<string, string>> {
    const filePath = path.join(mainDirectory, `res/xml/widgetprovider_${name.toLowerCase()}.xml`);
    const xml = await XML.readXMLAsync({ path: filePath });
    return (xml['appwidget-provider'] as { $: Record<string, string> }).$;
  }

  function hasClass(className: string, extension: string): boolean {
    return existsSync(path.join(mainDirectory, 'java', className.replaceAll('.', '/') + extension));
  }

  describe('the Android project', () => {
    for (const name of PROVIDER_NAMES) {
      it(`declares the receiver ${name}, with its class`, async () => {
        const { receiver = [] } = await readApplication();

        assert.ok(receiver.some(({ $ }) => $['android:name'] === `.widget.${name}`));
        assert.ok(hasClass(`${PACKAGE_NAME}.widget.${name}`, '.java'));
      });

      it(`shows an image of ${name} in the widget picker`, async () => {
        const attributes = await readProviderAttributes(name);
        const resourcePath = attributes['android:previewImage']?.replace('@', 'res/');

        assert.ok(existsSync(path.join(mainDirectory, `${resourcePath}.png`)));
      });

      it(`makes ${name} resizable, configurable and periodic`, async () => {
        const attributes = await readProviderAttributes(name);

        assert.equal(attributes['android:resizeMode'], 'horizontal|vertical');
        assert.equal(attributes['android:minResizeWidth'], '110dp');
        assert.equal(attributes['android:updatePeriodMillis'], '1800000');
        assert.ok(hasClass(attributes['android:configure'] ?? '', '.java'));
      });
    }

    it('has the name and description of each widget in every language', async () => {
      const { receiver = [] } = await readApplication();
      const providers = await Promise.all(PROVIDER_NAMES.map(readProviderAttributes));
      const resourceNames = JSON.stringify([receiver, providers]).match(/(?<=@string\/)\w+/g) ?? [];
      const filePaths = listFiles(path.join(mainDirectory, 'res'), 'widget_strings.xml');

      assert.equal(resourceNames.length, 2 * PROVIDER_NAMES.length);
      assert.equal(filePaths.length, LANGUAGES.length);
      for (const text of filePaths.map((filePath) => readText(filePath))) {
        assert.deepEqual(
          resourceNames.filter((name) => !text.includes(`name="${name}"`)),
          [],
        );
      }
    });

    it('keeps the configuration screen through a rotation', async () => {
      const { activity = [] } = await readApplication();
      const screen = activity.find((other) =>
        JSON.stringify(other).includes('APPWIDGET_CONFIGURE'),
      );

      assert.match(screen?.$['android:configChanges'] ?? '', /orientation\|screenSize/);
    });

    it('declares the Quick Settings tile, which only the system can bind', async () => {
      const { service = [] } = await readApplication();
      const tile = service.find((other) => JSON.stringify(other).includes('action.QS_TILE'));

      assert.equal(tile?.$['android:permission'], 'android.permission.BIND_QUICK_SETTINGS_TILE');
      assert.ok(hasClass(tile.$['android:name'], '.kt'));
    });

    it("opens the widgets' links under every app icon", async () => {
      const { activity = [], 'activity-alias': aliases = [] } = await readApplication();
      const launchers = [...activity, ...aliases]
        .map((component) => JSON.stringify(component))
        .filter((component) => component.includes('android.intent.category.LAUNCHER'));

      assert.ok(launchers.length > 1);
      for (const launcher of launchers) assert.match(launcher, /"android:scheme":"tickertile"/);
    });
  });
}
