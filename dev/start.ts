// `npm run dev`: the database, the real API on it, and Expo from the dev entry.
import getPort, { portNumbers } from "get-port";
import { spawn } from "node:child_process";
import { startServerProcess } from "../scripts/lib/api-process";
import { describeServerError } from "../scripts/lib/database-admin";
import { runScript } from "../scripts/lib/run-script";
import { databaseUrl, listenAddress } from "../server/settings";
import { prepareDatabase } from "./prepare-database";

const EXPO_PORT = 8081;

const freePortFrom = (port: number): Promise<number> =>
  getPort({ port: portNumbers(port, port + 100) });

async function startApi(port: number): Promise<string> {
  const url = databaseUrl();
  const { host, pathname } = new URL(url);
  try {
    await prepareDatabase(url);
  } catch (error) {
    return `${describeServerError(url, error as NodeJS.ErrnoException)}, so the app runs on its bundled catalogue. For updates, start it or set DATABASE_URL.`;
  }
  // On every interface, so that a phone on the same network reaches it.
  const api = await startServerProcess(["--import", "tsx", "server/main.ts"], {
    HOST: "0.0.0.0",
    PORT: String(port),
  });
  return `The API is at ${api.url}, on the database ${host}${pathname}.`;
}

runScript(async () => {
  const apiPort = await freePortFrom(listenAddress().port);
  const expoPort = await freePortFrom(EXPO_PORT);
  console.log(await startApi(apiPort));
  console.log(`Open http://localhost:${expoPort} in a browser, or scan the QR code with Expo Go.`);

  const expo = spawn(
    process.execPath,
    [require.resolve("expo/bin/cli"), "start", "--port", String(expoPort)],
    {
      cwd: __dirname,
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: "1",
        EXPO_PUBLIC_API_URL: `http://127.0.0.1:${apiPort}`,
      },
      stdio: "inherit",
    },
  );
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));
  // The API goes when this process does.
  expo.on("exit", (code) => process.exit(code ?? 0));
});
