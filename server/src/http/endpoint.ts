/** The shape of one entry in a feature's contract. Clients and routes are both typed from it. */
export interface Endpoint {
  params?: object;
  query?: object;
  body?: object;
  /** The route needs an `Idempotency-Key` header. */
  idempotent?: true;
  response: object;
}

export type EmptyResponse = Record<string, never>;

export interface IdParams {
  id: string;
}

export interface List<Item> {
  items: Item[];
  nextCursor?: string;
}

/** A generated document. It travels as JSON, so that every client fetches it like any answer. */
export interface FileResponse {
  fileName: string;
  contentType: string;
  base64: string;
}
