import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { ServerContext } from '../../context.js';
import { runInTransaction } from '../../db/transaction.js';
import { HttpError, InvalidFieldError, parseInput } from '../../http/errors.js';
import type { RateLimit } from '../../http/rateLimiter.js';
import { newPostSchema, type CommunityPost } from '../community/schemas.js';
import { createPost } from '../community/service.js';
import type { ViewableWebsite } from '../website/publicAccess.js';
import { sendBoardPage } from './pages.js';
import { postFormSchema, type PostForm } from './schemas.js';
import { SITE_TRANSLATIONS } from './translations.js';
import { buildSiteHref } from './views.js';

const ADDRESS_LIMIT: RateLimit = { name: 'public_forms', maxCount: 5, windowSeconds: 600 };
/** Bounds the notifications that many addresses together can send to one org's admins. */
const SITE_LIMIT: RateLimit = { name: 'community_posts', maxCount: 100, windowSeconds: 600 };

const readFormBody = promisify(express.urlencoded({ limit: '1mb' }));

async function acceptPost(
  context: ServerContext,
  website: ViewableWebsite,
  form: PostForm,
  clientAddress: string,
): Promise<CommunityPost> {
  const newPost = parseInput(newPostSchema, form);
  await context.rateLimiter.consumeAttempt(ADDRESS_LIMIT, clientAddress);
  if (form.website !== '') throw new InvalidFieldError('website', 'honeypot', 'Expected no value');
  await context.rateLimiter.consumeAttempt(SITE_LIMIT, website.orgId);

  return runInTransaction(context, (transaction) => createPost(transaction, website, newPost));
}

/** Redirects to the board after a post is stored. A refusal renders the form with its values. */
export async function handlePostForm(
  context: ServerContext,
  request: Request,
  response: Response,
  website: ViewableWebsite,
): Promise<void> {
  await readFormBody(request, response);
  const form = parseInput(postFormSchema, request.body ?? {});

  try {
    const post = await acceptPost(context, website, form, request.ip ?? '');
    const result = post.awaitsReview ? 'unreviewed' : 'posted';
    response.redirect(303, buildSiteHref(website, '/board', { result }));
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;

    const { status, retryAfterSeconds, errors = [] } = error.problem;
    const { invalidForm, describeRateLimit } = SITE_TRANSLATIONS[website.language];
    const message = retryAfterSeconds
      ? describeRateLimit(Math.ceil(retryAfterSeconds / 60))
      : invalidForm;
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    await sendBoardPage(context, response.status(status), website, {
      refusal: { message, form, invalidFields: errors.map(({ field }) => field) },
    });
  }
}
