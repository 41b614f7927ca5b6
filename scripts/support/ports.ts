import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";

export const LOOPBACK_ADDRESS = "127.0.0.1";

/** Returns `port` if it is free, or any free port for 0. */
export async function getFreePort(port = 0): Promise<number> {
  const server = createServer();
  try {
    await once(server.listen(port, LOOPBACK_ADDRESS), "listening");
  } catch (error) {
    throw new Error(`Port ${port} is unavailable: ${(error as Error).message}`);
  }
  const address = server.address() as AddressInfo;
  await once(server.close(), "close");
  return address.port;
}
