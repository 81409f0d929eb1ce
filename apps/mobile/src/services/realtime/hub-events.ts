import type { HubEvents } from "@traslia/shared/contract/hub";

type Subscription = { name: keyof HubEvents; handler: (argument: never) => void };

const subscriptions = new Set<Subscription>();

/** The subscription outlasts reconnections. Returns a function that ends it. */
export function subscribeToHubEvent<Name extends keyof HubEvents>(
  name: Name,
  handler: (argument: HubEvents[Name]) => void,
): () => void {
  const subscription = { name, handler };
  subscriptions.add(subscription);
  return () => void subscriptions.delete(subscription);
}

export function emitHubEvent<Name extends keyof HubEvents>(name: Name, argument: HubEvents[Name]): void {
  for (const subscription of subscriptions) if (subscription.name === name) subscription.handler(argument as never);
}
