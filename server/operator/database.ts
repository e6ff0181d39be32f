import type { WholeCatalogue } from "@hakika/core/catalogue";
import { DatabaseError, type Pool } from "pg";
import { readVersion } from "../db/editions";
import { createPool } from "../db/pool";
import { readCatalogue } from "../db/read-catalogue";
import { databaseUrl } from "../settings";
import { counted, showProgress } from "./terminal";

const UNDEFINED_TABLE = "42P01";
const MANY_PRODUCTS = 5000;

/** The request may be sound, but the database cannot serve it. */
export class DatabaseNotReady extends Error {}

async function connect(): Promise<Pool> {
  try {
    const pool = createPool(databaseUrl());
    (await pool.connect()).release();
    return pool;
  } catch (cause) {
    const { message, code = "" } = cause as NodeJS.ErrnoException;
    const advice = code && ". Check that it is running, and that DATABASE_URL is right.";
    throw new DatabaseNotReady(`Cannot connect to PostgreSQL: ${message || code}${advice}`);
  }
}

export async function withDatabase(work: (pool: Pool) => Promise<void>): Promise<void> {
  const pool = await connect();
  try {
    await work(pool);
  } catch (error) {
    if (!(error instanceof DatabaseError)) throw error;
    throw error.code === UNDEFINED_TABLE
      ? new DatabaseNotReady('The database lacks the catalogue\'s tables. Run "migrate" first.')
      : new Error(`PostgreSQL refused: ${error.message}.`);
  } finally {
    await pool.end();
  }
}

/** `task` names the work that follows, which takes a while on a large catalogue. */
export async function readFilledCatalogue(pool: Pool, task: string): Promise<WholeCatalogue> {
  const { productCount: count } = await readVersion(pool);
  if (count === 0) throw new Error('The catalogue is empty. Run "seed" or "import" first.');
  if (count > MANY_PRODUCTS) showProgress(`${task} ${counted(count, "product")}`);
  return readCatalogue(pool);
}
