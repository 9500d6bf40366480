import { type ClassValue, clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { RADII } from './tokens';

const mergeTailwindClasses = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(RADII) },
    classGroups: { 'font-weight': ['font-regular'] },
  },
});

/** Joins conditional class names. Of two classes that set the same property, the later wins. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
