import type { Entitlement } from './entitlement';

/** An entitlement as the subscription store reports it. */
export interface StoreEntitlement extends Entitlement {
  /** True when the store had no transaction or no renewal information. */
  isPartial?: boolean;
}

function getExpiryTime({ isSupporter, expiresAt }: Entitlement): number {
  return isSupporter && expiresAt !== null ? Date.parse(expiresAt) : 0;
}

/** A complete report replaces `stored`. A partial one can extend it but never shorten it. */
export function mergeStoreEntitlement(stored: Entitlement, report: StoreEntitlement): Entitlement {
  const { isPartial, ...reported } = report;
  return isPartial && getExpiryTime(reported) <= getExpiryTime(stored) ? stored : reported;
}
