import type { AppIconId } from '@/lib/theme/appIcons';

/** The app's icon on the Home Screen. */
export interface AppIcons {
  getIconId: () => AppIconId;
  /** Rejects when the system refuses the change, as iOS does while the app is in the background. */
  setIconId: (iconId: AppIconId) => Promise<void>;
}
