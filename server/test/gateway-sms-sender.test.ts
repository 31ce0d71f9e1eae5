import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { UnconfirmedSmsError } from '../src/sms/sms-sender.js';
import { GatewaySmsSender } from '../src/sms/gateway-sms-sender.js';

const MESSAGE = { to: '+5511912345678', text: 'Viço: seu código é "123456".' };

/** Starts a gateway mock on a loopback port, and returns a sender that posts to it. */
async function startGateway(respond: (response: ServerResponse) => void) {
  const requests: { route: string; headers: IncomingHttpHeaders; body: unknown }[] = [];
  const gateway = createServer(async (request, response) => {
    const route = `${request.method} ${request.url}`;
    requests.push({ route, headers: request.headers, body: await json(request) });
    respond(response);
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => gateway.close().closeAllConnections());

  const sender = new GatewaySmsSender({
    SMS_GATEWAY_URL: `http://127.0.0.1:${(gateway.address() as AddressInfo).port}/messages`,
    SMS_GATEWAY_TOKEN: 'gateway-token',
  });
  return { gateway, sender, requests };
}

describe('GatewaySmsSender', () => {
  it('posts the recipient and the text with the bearer token', async () => {
    const { sender, requests } = await startGateway((response) => response.writeHead(202).end());

    await sender.send(MESSAGE);

    expect(requests).toMatchObject([
      {
        route: 'POST /messages',
        headers: { authorization: 'Bearer gateway-token' },
        body: MESSAGE,
      },
    ]);
  });

  it('rejects an error status, naming only the status', async () => {
    const { sender } = await startGateway((response) => response.writeHead(503).end(MESSAGE.to));

    await expect(sender.send(MESSAGE)).rejects.toThrow(
      new Error('The SMS gateway responded with status 503.'),
    );
  });

  it.each([
    ['a dropped connection', (response) => response.destroy()],
    ['status 504', (response) => response.writeHead(504).end()],
  ])('rejects as unconfirmed after %s', async (_name, respond) => {
    const { sender } = await startGateway(respond);

    await expect(sender.send(MESSAGE)).rejects.toThrow(UnconfirmedSmsError);
  });

  it('rejects as not sent when the connection is refused', async () => {
    const { gateway, sender } = await startGateway(() => {});
    await once(gateway.close(), 'close');

    await expect(sender.send(MESSAGE)).rejects.toThrow(TypeError);
  });

  it('does not follow a redirect', async () => {
    const { sender, requests } = await startGateway((response) =>
      response.writeHead(307, { Location: '/moved' }).end(),
    );

    await expect(sender.send(MESSAGE)).rejects.toThrow('status 307');
    expect(requests).toHaveLength(1);
  });

  it('rejects as unconfirmed when the timeout elapses without a response', async () => {
    const timeout = new AbortController();
    const createTimeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
    onTestFinished(() => createTimeout.mockRestore());
    const { sender } = await startGateway(() => timeout.abort(new Error('Timed out.')));

    await expect(sender.send(MESSAGE)).rejects.toThrow(UnconfirmedSmsError);
  });
});
