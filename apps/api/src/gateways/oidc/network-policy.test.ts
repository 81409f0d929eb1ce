import { promisify } from "node:util";
import { expect, it, vi } from "vitest";
import { createPublicLookup, createPublicNetworkPolicy, ForbiddenUrlError } from "./network-policy";
import { discoverProvider } from "./oidc-client";

// The resolver is injected and `fetch` is replaced or receives no address, so no test opens a connection.

const PUBLIC_ADDRESS = "93.184.216.34";
const ISSUER = "https://login.invalid";
const METADATA = {
  issuer: ISSUER,
  authorization_endpoint: `${ISSUER}/authorize`,
  token_endpoint: `${ISSUER}/token`,
  jwks_uri: `${ISSUER}/keys`,
  userinfo_endpoint: `${ISSUER}/userinfo`,
};

function createResolver(...addresses) {
  return async (hostname) =>
    (hostname === "internal.invalid" ? ["10.0.0.5"] : addresses).map((address) => ({
      address,
      family: address.includes(":") ? 6 : 4,
    }));
}

function startDiscovery({ issuer = ISSUER, addresses = [PUBLIC_ADDRESS], metadata = {} }) {
  const fetch = vi.fn(async () => Response.json({ ...METADATA, ...metadata }));
  const policy = { ...createPublicNetworkPolicy(createResolver(...addresses)), fetch };
  return { fetch, discovery: discoverProvider(policy, { issuer, clientId: "client", clientSecret: "secret" }) };
}

it("accepts an HTTPS issuer with public addresses", async () => {
  const provider = await startDiscovery({ addresses: [PUBLIC_ADDRESS, "2606:2800:220:1::1"] }).discovery;
  expect(provider.serverMetadata()).toMatchObject(METADATA);
});

it.each([
  ...["127.0.0.1", "10.1.2.3", "172.16.0.1", "192.168.1.1", "169.254.0.1", "100.64.0.1", "0.0.0.0"].map((address) => ({
    addresses: [address],
  })),
  ...["::1", "fd00::1", "fe80::1", "::ffff:10.0.0.1", "::a00:1", "64:ff9b::a00:1", "2002:a00:1::"].map((address) => ({
    addresses: [PUBLIC_ADDRESS, address],
  })),
  ...["http://login.invalid", "https://10.0.0.5", "https://167772165", "https://[fd00::1]"].map((issuer) => ({
    issuer,
  })),
])("refuses %j before any request", async (options) => {
  const { fetch, discovery } = startDiscovery(options);
  await expect(discovery).rejects.toThrow(ForbiddenUrlError);
  expect(fetch).not.toHaveBeenCalled();
});

it.each(Object.keys(METADATA).slice(1))("refuses a discovered %s that is private or not HTTPS", async (name) => {
  for (const url of ["https://internal.invalid/", "http://login.invalid/"])
    await expect(startDiscovery({ metadata: { [name]: url } }).discovery).rejects.toThrow(ForbiddenUrlError);
});

it("refuses at connection time a host whose DNS answer has become private", async () => {
  const resolveHost = vi.fn(createResolver("10.0.0.5")).mockImplementationOnce(createResolver(PUBLIC_ADDRESS));
  const lookUpHost = promisify(createPublicLookup(resolveHost));
  expect(await lookUpHost("login.invalid", { all: true })).toEqual([{ address: PUBLIC_ADDRESS, family: 4 }]);
  await expect(lookUpHost("login.invalid", { all: true })).rejects.toThrow(ForbiddenUrlError);
});

it("resolves the host of each connection through the guard", async () => {
  const policy = createPublicNetworkPolicy(createResolver());
  await expect(policy.fetch(ISSUER, {})).rejects.toMatchObject({ cause: expect.any(ForbiddenUrlError) });
});
