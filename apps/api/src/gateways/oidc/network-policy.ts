import type { LookupAddress } from "node:dns";
import { lookup } from "node:dns/promises";
import { isIP, type LookupFunction } from "node:net";
import ipaddr from "ipaddr.js";
import type { Configuration, CustomFetch } from "openid-client";
import { Agent, fetch } from "undici";

const MAX_RESPONSE_BYTES = 1024 * 1024;
const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR("2000::/3");

type HostResolver = (hostname: string) => Promise<LookupAddress[]>;

/** Decides which identity providers the server may contact. */
export type NetworkPolicy = {
  /** Throws `ForbiddenUrlError`. */
  assertAllowedUrl: (url: URL) => Promise<void>;
  fetch: CustomFetch;
  /** Applied to each openid-client configuration. */
  clientExtensions: ((configuration: Configuration) => void)[];
};

export class ForbiddenUrlError extends Error {}

function isPublicAddress({ address }: LookupAddress): boolean {
  const parsedAddress = ipaddr.parse(address);
  return (
    parsedAddress.range() === "unicast" && (parsedAddress.kind() === "ipv4" || parsedAddress.match(GLOBAL_IPV6_RANGE))
  );
}

async function resolvePublicAddresses(resolveHost: HostResolver, hostname: string): Promise<LookupAddress[]> {
  const family = isIP(hostname);
  const addresses = family ? [{ address: hostname, family }] : await resolveHost(hostname);
  if (addresses.length === 0 || !addresses.every(isPublicAddress))
    throw new ForbiddenUrlError(`Host ${hostname} must resolve to public addresses only`);
  return addresses;
}

/** The socket connects to the addresses that this checked, so a DNS answer cannot change between check and use. */
export function createPublicLookup(resolveHost: HostResolver): LookupFunction {
  return (hostname, _options, callback) =>
    void resolvePublicAddresses(resolveHost, hostname).then(
      (addresses) => callback(null, addresses),
      (error: Error) => callback(error, []),
    );
}

export function createPublicNetworkPolicy(
  resolveHost: HostResolver = (hostname) => lookup(hostname, { all: true }),
): NetworkPolicy {
  const dispatcher = new Agent({
    // With this option, the socket expects a list of addresses from `lookup`.
    autoSelectFamily: true,
    connect: { lookup: createPublicLookup(resolveHost) },
    maxResponseSize: MAX_RESPONSE_BYTES,
  });
  return {
    async assertAllowedUrl({ protocol, hostname }) {
      if (protocol !== "https:") throw new ForbiddenUrlError(`Protocol must be https:, received ${protocol}`);
      await resolvePublicAddresses(resolveHost, hostname.replace(/^\[|\]$/g, ""));
    },
    fetch: (url, options) =>
      fetch(url, { ...(options as object), dispatcher, redirect: "manual" }) as unknown as Promise<Response>,
    clientExtensions: [],
  };
}
