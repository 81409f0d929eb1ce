import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { ForbiddenUrlError, type NetworkPolicy } from "@traslia/api/gateways/oidc/network-policy";
import type { SsoConnection } from "@traslia/api/gateways/oidc/oidc-client";
import { allowInsecureRequests } from "openid-client";

/** oidc-provider on loopback. */
export class FakeIdentityProvider {
  /** The redirect URI of its only client. */
  callbackUrl = "";

  /** Allows this provider and no other host. */
  readonly networkPolicy: NetworkPolicy = {
    assertAllowedUrl: async ({ origin }) => {
      if (origin !== this.connection.issuer)
        throw new ForbiddenUrlError(`Origin must be ${this.connection.issuer}, received ${origin}`);
    },
    fetch: (url, options) => fetch(url, options as RequestInit),
    clientExtensions: [allowInsecureRequests],
  };

  private readonly connection: SsoConnection;
  private providerLoad?: Promise<unknown>;

  private constructor(private readonly server: Server) {
    const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    this.connection = { issuer, clientId: "traslia", clientSecret: "traslia-development-only-client-secret" };
  }

  static async start(): Promise<FakeIdentityProvider> {
    const server = createServer().listen(0, "127.0.0.1");
    await once(server, "listening");
    return new FakeIdentityProvider(server);
  }

  /** Loads the provider first. Loading it in `start` slows every server, and during a request it can time out. */
  async getConnection(): Promise<SsoConnection> {
    this.providerLoad ??= import("./fake-provider-listener").then(({ createProviderListener }) =>
      this.server.on("request", createProviderListener(this.connection, this.callbackUrl)),
    );
    await this.providerLoad;
    return this.connection;
  }

  stop(): void {
    this.server.close().closeAllConnections();
  }
}
