import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { ForbiddenUrlError, type NetworkPolicy } from "@traslia/api/gateways/oidc/network-policy";
import type { SsoConnection } from "@traslia/api/gateways/oidc/oidc-client";
import { allowInsecureRequests } from "openid-client";

/** oidc-provider on loopback. It loads on first use, so that servers which never use it start quickly. */
export class FakeIdentityProvider {
  /** The redirect URI of its only client. */
  callbackUrl = "";
  readonly connection: SsoConnection;

  /** Allows this provider and no other host. */
  readonly networkPolicy: NetworkPolicy = {
    assertAllowedUrl: async ({ origin }) => {
      if (origin !== this.connection.issuer)
        throw new ForbiddenUrlError(`Origin must be ${this.connection.issuer}, received ${origin}`);
    },
    fetch: (url, options) => fetch(url, options as RequestInit),
    clientExtensions: [allowInsecureRequests],
  };

  private listener?: Promise<RequestListener>;

  private constructor(private readonly server: Server) {
    const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    this.connection = { issuer, clientId: "traslia", clientSecret: "traslia-development-only-client-secret" };
    server.on("request", (request, response) => {
      void this.loadListener().then((handleRequest) => handleRequest(request, response));
    });
  }

  static async start(): Promise<FakeIdentityProvider> {
    const server = createServer().listen(0, "127.0.0.1");
    await once(server, "listening");
    return new FakeIdentityProvider(server);
  }

  /** Returns `connection` once the provider has loaded, so that the load does not count against a request's timeout. */
  async loadConnection(): Promise<SsoConnection> {
    await this.loadListener();
    return this.connection;
  }

  stop(): void {
    this.server.close().closeAllConnections();
  }

  private loadListener(): Promise<RequestListener> {
    return (this.listener ??= import("./fake-provider-listener").then(({ createProviderListener }) =>
      createProviderListener(this.connection, this.callbackUrl),
    ));
  }
}
