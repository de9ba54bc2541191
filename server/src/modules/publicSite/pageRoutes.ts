import { defineRoute } from '../../http/route.js';
import { findViewableWebsite } from '../website/publicAccess.js';
import { sendBoardPage, sendHomePage, sendUnavailablePage } from './pages.js';
import { handlePostForm } from './postSubmission.js';
import { boardQuerySchema, postFormSchema, siteParamsSchema, siteQuerySchema } from './schemas.js';

export const pageRoutes = [
  defineRoute({
    method: 'get',
    path: '/sites/{slug}',
    operationId: 'getSiteHomePage',
    access: 'public',
    tags: [],
    params: siteParamsSchema,
    query: siteQuerySchema,
    response: { status: 200, contentType: 'text/html' },
    async handler(context, { params, query, response }) {
      const website = await findViewableWebsite(context, params.slug, query.previewToken);
      if (website) await sendHomePage(context, response, website);
      else sendUnavailablePage(response);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/sites/{slug}/board',
    operationId: 'getSiteBoardPage',
    access: 'public',
    tags: [],
    params: siteParamsSchema,
    query: boardQuerySchema,
    response: { status: 200, contentType: 'text/html' },
    async handler(context, { params, query, response }) {
      const website = await findViewableWebsite(context, params.slug, query.previewToken);
      if (website) await sendBoardPage(context, response, website, query);
      else sendUnavailablePage(response);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/sites/{slug}/board',
    operationId: 'submitSitePost',
    access: 'public',
    tags: [],
    params: siteParamsSchema,
    rawBody: { contentType: 'application/x-www-form-urlencoded', schema: postFormSchema },
    response: { status: 303, contentType: 'text/html' },
    async handler(context, { params, request, response }) {
      const website = await findViewableWebsite(context, params.slug);
      if (website) await handlePostForm(context, request, response, website);
      else sendUnavailablePage(response);
    },
  }),
];
