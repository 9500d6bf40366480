import { chromium } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { getLaunchOptions } from '../support/chromium';
import { createContactSheets } from './createContactSheets';
import { selectShots } from './selectShots';
import { type Screenshot, takeScreenshot } from './takeScreenshot';
import { VARIANT_NAMES } from './variants';

const OUTPUT_DIRECTORY = path.join(__dirname, '../output/screenshots');
const MAX_PROBLEM_LENGTH = 500;

const { values: flags, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    variants: { type: 'string', default: VARIANT_NAMES.join(',') },
    axe: { type: 'boolean', default: false },
    scale: { type: 'string', default: '2' },
    'app-url': { type: 'string', default: 'http://localhost:8081' },
    'api-url': { type: 'string', default: 'http://localhost:8000' },
  },
});

async function saveImage(name: string, image: Buffer): Promise<string> {
  const imagePath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
  await mkdir(path.dirname(imagePath), { recursive: true });
  await writeFile(imagePath, image);
  return imagePath;
}

async function main(): Promise<void> {
  const shots = selectShots(filters, flags.variants.split(','));
  const options = {
    appUrl: flags['app-url'],
    apiUrl: flags['api-url'],
    scale: Number(flags.scale),
    scansAccessibility: flags.axe,
  };
  await fetch(options.appUrl).catch(() => {
    throw new Error(`Nothing answers at ${options.appUrl}. Start "npm run dev" first.`);
  });

  const browser = await chromium.launch(getLaunchOptions());
  const screenshots: Screenshot[] = [];
  const printedProblems = new Set<string>();
  try {
    for (const shot of shots) {
      const screenshot = await takeScreenshot(browser, shot, options);
      screenshots.push(screenshot);
      console.log(await saveImage(shot.id, screenshot.image));
      for (const problem of screenshot.problems) {
        if (!printedProblems.has(problem)) console.log(`  ${problem.slice(0, MAX_PROBLEM_LENGTH)}`);
        printedProblems.add(problem);
      }
    }
    const sheetName = filters[0]?.split('/')[0] ?? 'all';
    for (const [index, sheet] of (await createContactSheets(browser, screenshots)).entries()) {
      console.log(`Contact sheet: ${await saveImage(`${sheetName}-${index + 1}`, sheet)}`);
    }
  } finally {
    await browser.close();
  }
  if (printedProblems.size > 0) process.exitCode = 1;
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
