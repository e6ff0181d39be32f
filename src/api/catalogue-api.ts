import { HttpStatusCode, isAxiosError } from "axios";
import { getJson, type Limits } from "./client";

// A whole catalogue of 100,000 products is about 28 MB; a page is under 1 MB.
const LIMITS: Limits = { milliseconds: 10_000, bytes: 40_000_000 };

interface PageRequest {
  since: number;
  after?: string;
}

/** Replies are untrusted until the update service has validated them. */
export interface CatalogueApi {
  getVersion(): Promise<unknown>;
  getCatalogue(request: PageRequest): Promise<unknown>;
}

/** What has been downloaded so far can never become a whole catalogue. */
export class UnusableDownload extends Error {}

export function createCatalogueApi(baseURL: string): CatalogueApi {
  return {
    getVersion: () => getJson(LIMITS, "/catalogue/version", { baseURL }),

    async getCatalogue(params) {
      try {
        return await getJson(LIMITS, "/catalogue", { baseURL, params });
      } catch (error) {
        const status = isAxiosError(error) ? error.status : undefined;
        const isRefused = status === HttpStatusCode.Gone || status === HttpStatusCode.BadRequest;
        throw params.after && isRefused
          ? new UnusableDownload("The cursor is no longer known")
          : error;
      }
    },
  };
}
