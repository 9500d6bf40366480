import './sourceChecks';

import { rmSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe } from 'node:test';

import { describeAndroidProject } from './androidChecks';
import { describeIosProject } from './iosChecks';
import { createTemporaryDirectory, prebuildCopy } from './prebuild';

describe('expo prebuild', () => {
  const outputDirectory = createTemporaryDirectory();
  before(() => prebuildCopy(outputDirectory));
  after(() => rmSync(outputDirectory, { recursive: true }));

  describeIosProject(path.join(outputDirectory, 'app'));
  describeAndroidProject(path.join(outputDirectory, 'app'));
});
