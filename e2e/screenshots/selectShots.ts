import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Scenario } from './Scenario';
import { VARIANT_NAMES, type VariantName } from './variants';

export interface Shot {
  /** `<feature>/<scenario>.<variant>`, which is also the image's path. */
  id: string;
  scenario: Scenario;
  variantName: VariantName;
}

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const requireScenarios = createRequire(__filename);

function listScenarios(feature: string): Scenario[] {
  const file = requireScenarios(path.join(SCENARIO_DIRECTORY, feature)) as {
    scenarios: Scenario[];
  };
  return file.scenarios;
}

/** Each filter is `<feature>` or `<feature>/<name prefix>`. No filters selects every scenario. */
export function selectShots(filters: string[], variantFilters: string[]): Shot[] {
  const unknownVariant = variantFilters.find((name) => !VARIANT_NAMES.some((key) => key === name));
  if (unknownVariant) {
    throw new Error(`Unknown variant "${unknownVariant}"; expected ${VARIANT_NAMES.join(', ')}.`);
  }
  const features = readdirSync(SCENARIO_DIRECTORY).map((file) => path.parse(file).name);

  return (filters.length > 0 ? filters : features).flatMap((filter) => {
    const [feature = '', namePrefix = ''] = filter.split('/');
    const scenarios = features.includes(feature)
      ? listScenarios(feature).filter(({ name }) => name.startsWith(namePrefix))
      : [];
    if (scenarios.length === 0) throw new Error(`No scenario matches "${filter}".`);

    return scenarios.flatMap((scenario) =>
      (scenario.variants ?? VARIANT_NAMES)
        .filter((variantName) => variantFilters.includes(variantName))
        .map((variantName) => ({
          id: `${feature}/${scenario.name}.${variantName}`,
          scenario,
          variantName,
        })),
    );
  });
}
