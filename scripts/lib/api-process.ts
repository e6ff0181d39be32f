import { spawn } from "node:child_process";
import { join } from "node:path";

export interface ApiProcess {
  url: string;
  pid: number;
  /** All that the process has printed so far. */
  output: () => string;
  /** Asks it to stop, and gives its exit code. */
  stop: () => Promise<number | null>;
}

const ROOT = join(__dirname, "../..");

/** Runs a Node program until it prints the loopback address that it listens at. */
export function startServerProcess(
  nodeArguments: string[],
  settings: Record<string, string>,
  cwd: string = ROOT,
): Promise<ApiProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd,
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", ...settings },
  });
  const kill = (): void => void child.kill();
  process.once("exit", kill);
  const closed = new Promise<number | null>((resolve) => child.once("close", resolve));
  const stop = (): Promise<number | null> => {
    kill();
    return closed;
  };

  let output = "";
  return new Promise((resolve, reject) => {
    const collect = (text: string): void => {
      output += text;
      const url = /listening at (http:\/\/127\.0\.0\.1:\d+)\D/.exec(output)?.[1];
      if (url && child.pid) resolve({ url, pid: child.pid, output: () => output, stop });
    };
    child.stdout.setEncoding("utf8").on("data", collect);
    child.stderr.setEncoding("utf8").on("data", collect);
    child.once("error", reject);
    void closed.then((code) => {
      process.off("exit", kill);
      reject(new Error(`The server ended with code ${code} before it listened:\n${output}`));
    });
  });
}

/** The real API, from its source. Port 0 takes any free port. */
export function startApi(databaseUrl: string, port = 0): Promise<ApiProcess> {
  return startServerProcess(["--import", "tsx", "server/main.ts"], {
    DATABASE_URL: databaseUrl,
    PORT: String(port),
  });
}
