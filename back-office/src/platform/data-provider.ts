import type { UntypedRequestOptions } from '@fuel-card/client/api-client';
import type { Page } from '@fuel-card/server/http/page';
import { isEqual, omitBy } from 'es-toolkit';
import {
  HttpError,
  type DataProvider,
  type GetListParams,
  type GetListResult,
  type RaRecord,
} from 'react-admin';
import { api } from './api.ts';
import { getErrorMessageKey, getFieldErrors } from './errors.ts';

const sendUntypedRequest = api.request as <Result>(
  route: string,
  options: UntypedRequestOptions,
) => Promise<Result>;

/** Rejects with the error shape from which react-admin's forms take their field messages. */
async function sendRequest<Result>(route: string, options: UntypedRequestOptions): Promise<Result> {
  try {
    return await sendUntypedRequest<Result>(route, options);
  } catch (error) {
    throw new HttpError(getErrorMessageKey(error), undefined, { errors: getFieldErrors(error) });
  }
}

async function fetchPage<Item extends RaRecord>(
  resource: string,
  { pagination, sort, filter, signal }: GetListParams,
): Promise<GetListResult<Item>> {
  const query = { ...(filter as object), ...pagination, sort: sort?.field, order: sort?.order };
  const { items, total, hasNextPage } = await sendRequest<Page<Item>>(`GET /staff/${resource}`, {
    query,
    signal,
  });
  const hasPreviousPage = (pagination?.page ?? 1) > 1;
  return { data: items, total, pageInfo: { hasNextPage, hasPreviousPage } };
}

function rejectUnsupportedMethod(resource: string): Promise<never> {
  return Promise.reject(
    new Error(`The data provider only lists, reads, creates and updates ${resource}`),
  );
}

export const dataProvider: DataProvider = {
  getList: fetchPage,
  getOne: async (resource, { id }) => ({
    data: await sendRequest(`GET /staff/${resource}/:id`, { params: { id: String(id) } }),
  }),
  create: async (resource, { data }) => ({
    data: await sendRequest(`POST /staff/${resource}`, { body: data }),
  }),
  /** Sends only the edited fields, so that it never undoes a colleague's change to another. */
  async update(resource, { id, data, previousData }) {
    const previousValues = previousData as Record<string, unknown> | undefined;
    const body = omitBy<Record<string, unknown>>(data, (value, field) =>
      isEqual(value, previousValues?.[field]),
    );
    const params = { id: String(id) };
    return { data: await sendRequest(`PATCH /staff/${resource}/:id`, { params, body }) };
  },
  getMany: rejectUnsupportedMethod,
  getManyReference: rejectUnsupportedMethod,
  updateMany: rejectUnsupportedMethod,
  delete: rejectUnsupportedMethod,
  deleteMany: rejectUnsupportedMethod,
};
