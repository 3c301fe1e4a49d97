import formBody from '@fastify/formbody';
import { identifierInputSchema } from '@overlap/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { App } from '../../http/route-types.ts';
import { requestDeletion } from '../accounts/index.ts';
import {
  CODE_ATTEMPT_RATE_LIMIT,
  CODE_REQUEST_RATE_LIMIT,
  codeInputSchema,
  findUserByIdentifier,
  issueCode,
  redeemCode,
  requireIdentifier,
} from '../auth/index.ts';
import { sendPage } from './pages.ts';

const PAGE_TITLE = 'Delete your account';
const IDENTIFIER_FORM_PATH = '/delete-account';
const CONFIRMATION_PATH = '/delete-account/confirmation';
const FORM_MEDIA_TYPES = ['application/x-www-form-urlencoded'];

const INVALID_IDENTIFIER_MESSAGE =
  'Enter an email address, or a phone number that starts with + and its country code.';
const INCOMPLETE_CONFIRMATION_MESSAGE = 'Enter the whole code and tick the box to confirm.';
const DEFAULT_ERROR_MESSAGE = 'Something went wrong. Please try again.';
const ERROR_MESSAGES: Partial<Record<string, string>> = {
  invalid_identifier: INVALID_IDENTIFIER_MESSAGE,
  sign_in_method_unavailable: "We can't send codes to phone numbers. Please use your email.",
  code_delivery_failed: "We couldn't send a code there. Check it and try again.",
  invalid_code: "That code isn't right, or it has expired. Check it or send a new one.",
  rate_limited: 'Too many tries. Please wait a while, then try again.',
};

/** Displays the submitted form again, with the error beside its field. */
function sendFormError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { statusCode = 500 } = error;
  const route = request.routeOptions.url;
  if (statusCode >= 500) {
    request.log.error({ error, route }, 'request failed');
  }
  const identifier = identifierInputSchema.safeParse(request.body).data?.identifier;
  const isCodeForm = route === CONFIRMATION_PATH && identifier !== undefined;
  const validationMessage = isCodeForm
    ? INCOMPLETE_CONFIRMATION_MESSAGE
    : INVALID_IDENTIFIER_MESSAGE;
  const errorMessage = error.validation ? validationMessage : ERROR_MESSAGES[error.code];
  return sendPage(reply.code(statusCode), isCodeForm ? 'deletionCode' : 'deletionIdentifier', {
    title: PAGE_TITLE,
    identifier,
    errorMessage: errorMessage ?? DEFAULT_ERROR_MESSAGE,
  });
}

/** A plugin, so that only these routes accept form bodies and answer errors in HTML. */
export async function registerDeletionPageRoutes(app: App): Promise<void> {
  await app.register(formBody);
  app.setErrorHandler(sendFormError);

  app.get(IDENTIFIER_FORM_PATH, { config: { access: 'public' } }, (_request, reply) =>
    sendPage(reply, 'deletionIdentifier', { title: PAGE_TITLE }),
  );

  app.post(
    IDENTIFIER_FORM_PATH,
    {
      config: { access: 'public', rateLimit: CODE_REQUEST_RATE_LIMIT },
      schema: { consumes: FORM_MEDIA_TYPES, body: identifierInputSchema },
    },
    async ({ body }, reply) => {
      const identifier = requireIdentifier(body);
      await issueCode(app.dependencies, identifier);
      return sendPage(reply, 'deletionCode', { title: PAGE_TITLE, identifier: identifier.value });
    },
  );

  app.post(
    CONFIRMATION_PATH,
    {
      config: { access: 'public', rateLimit: CODE_ATTEMPT_RATE_LIMIT },
      schema: {
        consumes: FORM_MEDIA_TYPES,
        body: codeInputSchema.extend({ confirmation: z.literal('on') }),
      },
    },
    async ({ body }, reply) => {
      const identifier = requireIdentifier(body);
      await redeemCode(app.dependencies, identifier, body.code, async (context) => {
        const user = await findUserByIdentifier(context.transaction, identifier);
        if (user) {
          await requestDeletion(context, user.id);
        }
      });
      return sendPage(reply, 'deletionResult', { title: PAGE_TITLE, identifier: identifier.value });
    },
  );
}
