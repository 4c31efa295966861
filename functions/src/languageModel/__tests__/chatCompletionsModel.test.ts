import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { createChatCompletionsModel } from '../chatCompletionsModel';
import type { CompletionRequest } from '../languageModel';

const REQUEST: CompletionRequest = {
  messages: [{ role: 'user', content: 'Where do I start?' }],
  responseFormat: 'text',
  maxOutputTokens: 100,
  timeoutMs: 30_000,
};

let sendResponse: (response: ServerResponse) => void;
let received: Pick<IncomingMessage, 'method' | 'url' | 'headers'> & { body: unknown };
let baseUrl: string;

const server = createServer(async (request, response) => {
  const { method, url, headers } = request;
  received = { method, url, headers, body: await json(request) };
  sendResponse(response);
});

function setResponse(status: number, body: string): void {
  sendResponse = (response) => response.writeHead(status).end(body);
}

/** A response with every field that the protocol's specification requires. */
function setCompletion(message: object, finishReason = 'stop'): void {
  const choice = {
    index: 0,
    finish_reason: finishReason,
    logprobs: null,
    message: { role: 'assistant', content: null, refusal: null, ...message },
  };
  setResponse(
    200,
    JSON.stringify({
      id: 'c1',
      object: 'chat.completion',
      created: 1,
      model: 'coach',
      choices: [choice],
    })
  );
}

function generateText(
  request: Partial<CompletionRequest> = {},
  config = {}
): Promise<string> {
  return createChatCompletionsModel(() => ({
    baseUrl,
    modelName: 'coach',
    apiKey: 'test-key',
    ...config,
  })).generateText({ ...REQUEST, ...request });
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = server.address();
  baseUrl = `http://127.0.0.1:${typeof address === 'object' && address?.port}/v1`;
});

beforeEach(() => setCompletion({ content: 'Who is it for?' }));

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

describe('request', () => {
  test('posts the model, messages and token limit with the key', async () => {
    await generateText();

    expect(received).toEqual({
      method: 'POST',
      url: '/v1/chat/completions',
      headers: expect.objectContaining({
        authorization: 'Bearer test-key',
        'content-type': 'application/json',
      }),
      body: { model: 'coach', messages: REQUEST.messages, max_completion_tokens: 100 },
    });
  });

  test('asks for a JSON object when responseFormat is json', async () => {
    await generateText({ responseFormat: 'json' });

    expect(received.body).toMatchObject({ response_format: { type: 'json_object' } });
  });

  test('omits the authorization header for an empty key', async () => {
    await generateText({}, { apiKey: '' });

    expect(received.headers.authorization).toBeUndefined();
  });

  test('accepts a base URL with a trailing slash', async () => {
    await generateText({}, { baseUrl: `${baseUrl}/` });

    expect(received.url).toBe('/v1/chat/completions');
  });
});

describe('response', () => {
  test('returns the content', async () => {
    expect(await generateText()).toBe('Who is it for?');
  });

  test('omits leading reasoning', async () => {
    setCompletion({ content: '<think>\nThey want a chorus.\n</think>\n\nWhy now?' });

    expect(await generateText()).toBe('Why now?');
  });

  test.each([
    [400, 'requestRejected'],
    [401, 'requestRejected'],
    [404, 'requestRejected'],
    [429, 'rateLimited'],
    [500, 'unavailable'],
    [503, 'unavailable'],
  ])('reports HTTP %d as %s', async (status, failure) => {
    setResponse(status, '{"error":{"message":"failed"}}');

    await expect(generateText()).rejects.toMatchObject({ failure });
  });

  test.each([
    [{ refusal: 'Not allowed.' }, 'stop', 'refusal'],
    [{ content: 'Who' }, 'content_filter', 'refusal'],
    [{ content: 'Who is' }, 'length', 'truncated'],
    [{ content: null }, 'stop', 'emptyContent'],
    [{ content: ' \n' }, 'stop', 'emptyContent'],
    [{ content: 42 }, 'stop', 'invalidResponse'],
  ])('reports %j with finish_reason %s as %s', async (message, finishReason, failure) => {
    setCompletion(message, finishReason);

    await expect(generateText()).rejects.toMatchObject({ failure });
  });

  test.each(['<html>', '{"choices":[', 'null', '{}', '{"choices":[]}'])(
    'reports the body %s as invalidResponse',
    async (body) => {
      setResponse(200, body);

      await expect(generateText()).rejects.toMatchObject({ failure: 'invalidResponse' });
    }
  );

  test('reports a closed connection as unavailable', async () => {
    sendResponse = (response) => response.destroy();

    await expect(generateText()).rejects.toMatchObject({ failure: 'unavailable' });
  });

  test('reports a body that never ends as timeout', async () => {
    sendResponse = (response) => response.write('{"choices":');

    await expect(generateText({ timeoutMs: 300 })).rejects.toMatchObject({
      failure: 'timeout',
    });
  });

  test('reports a server that never answers as timeout', async () => {
    sendResponse = () => undefined;

    await expect(generateText({ timeoutMs: 300 })).rejects.toMatchObject({
      failure: 'timeout',
    });
  });
});
