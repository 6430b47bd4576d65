import pg from "pg";

import { DatabaseUnreachable } from "./outage.ts";

type Borrower = Parameters<pg.Pool["connect"]>[0];

/** Drizzle never returns a connection that broke at `begin`, and twenty of those would stop the server for good. */
function releaseOnBreak(client: pg.PoolClient) {
  const giveBack = client.release;
  let isBack = false;
  const release: typeof giveBack = (discard) => {
    if (isBack) return;
    isBack = true;
    client.off("error", release);
    giveBack(discard);
  };
  return Object.assign(client.on("error", release), { release });
}

/** A pool that outlives its database. Drizzle tells a pool by its class, so this has to be one. */
export class HealingPool extends pg.Pool {
  constructor(config: pg.PoolConfig) {
    super(config);
    // A dropped connection fails its own query and is replaced. Unheard, the event would end the process.
    this.on("error", () => {});
    this.on("connect", (client) => client.on("error", () => {}));
  }

  override connect(): Promise<pg.PoolClient>;
  override connect(borrower: Borrower): void;
  override connect(borrower?: Borrower) {
    if (borrower) return super.connect(borrower);
    return super.connect().then(releaseOnBreak, (cause: Error) => {
      throw new DatabaseUnreachable(cause.message, { cause });
    });
  }
}
