import { createApi } from '@reduxjs/toolkit/query/react';
import { executeBaseQuery } from './baseQuery';

/** Has no endpoints. Import `api` from `./generated`, which injects them. */
export const baseApi = createApi({
  baseQuery: executeBaseQuery,
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
