/** @jest-environment node */
import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import axios from 'axios';
import {createApi, type Api, type TurnRequest} from '../../app/services/api';
import {
  buildEntitlement,
  INSTALL_ID,
  VOICE_FEATURES,
} from '../support/factories';

const TURN: TurnRequest = {
  audio: new Blob(['audio bytes'], {type: 'audio/mp4'}),
  turnId: 'c1d2e3f4-0001-4a5b-8c6d-7e8f9a0b1c2d',
  sourceLanguage: 'en-US',
  targetLanguage: 'ja-JP',
  matchVoice: false,
  voiceFeatures: null,
  formality: 'auto',
};

let api: Api;
let respond: (response: ServerResponse) => void;
let lastRequest: IncomingMessage;
let lastBody: Buffer;

const server = createServer(async (request, response) => {
  lastRequest = request;
  lastBody = await buffer(request);
  respond(response);
});

function respondWith(status: number, body: object | string) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  respond = response => response.writeHead(status).end(text);
}

function readLastForm() {
  const headers = {'Content-Type': lastRequest.headers['content-type']!};
  return new Response(new Uint8Array(lastBody), {headers}).formData();
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address() as AddressInfo;
  api = createApi({baseUrl: `http://127.0.0.1:${port}`});
});

afterAll(() => {
  server.close();
  server.closeAllConnections();
});

describe('requests', () => {
  test('a turn is a multipart form, with the voice features as JSON', async () => {
    respondWith(200, {silence: true});
    const result = await api.submitTurn(INSTALL_ID, {
      ...TURN,
      voiceFeatures: VOICE_FEATURES,
    });

    const {audio, ...fields} = Object.fromEntries(await readLastForm());
    expect(result).toEqual({ok: true, data: {silence: true}});
    expect(lastRequest.url).toBe('/v1/turn');
    expect(await (audio as Blob).text()).toBe('audio bytes');
    expect(fields).toEqual({
      turnId: TURN.turnId,
      sourceLanguage: 'en-US',
      targetLanguage: 'ja-JP',
      matchVoice: 'false',
      formality: 'auto',
      voiceFeatures: JSON.stringify(VOICE_FEATURES),
    });
  });

  test('a turn without consent has no voiceFeatures field', async () => {
    respondWith(200, {silence: true});
    await api.submitTurn(INSTALL_ID, TURN);

    expect((await readLastForm()).has('voiceFeatures')).toBe(false);
  });

  test('text reaches the server unchanged', async () => {
    const request = {
      text: '"駅" & <break/>\n\\ 𠮷',
      language: 'ja-JP',
      voiceFeatures: null,
    };
    respondWith(200, {audioUrl: null});
    await api.createSpeech(INSTALL_ID, request);

    expect(JSON.parse(lastBody.toString())).toEqual(request);
  });

  test('the installId is in a header and not in the URL', async () => {
    respondWith(200, buildEntitlement());
    await api.getEntitlement(INSTALL_ID);

    expect(lastRequest.url).toBe('/v1/entitlement');
    expect(lastRequest.headers['x-install-id']).toBe(INSTALL_ID);
  });
});

describe('failures', () => {
  test('a turn times out only after the 45 s deadline of the server', async () => {
    const adapter = jest
      .fn()
      .mockRejectedValue(new axios.AxiosError('timeout', 'ECONNABORTED'));
    const defaultAdapter = axios.defaults.adapter;
    axios.defaults.adapter = adapter;
    const timingOutApi = createApi({baseUrl: 'https://api.test'});
    axios.defaults.adapter = defaultAdapter;

    expect(await timingOutApi.submitTurn(INSTALL_ID, TURN)).toEqual({
      ok: false,
      problem: 'network',
    });
    expect(adapter.mock.calls[0][0].timeout).toBeGreaterThan(45_000);
  });

  test.each([
    [402, {code: 'outOfMinutes'}, 'outOfMinutes'],
    [422, {code: 'languageUnavailable'}, 'languageUnavailable'],
    [422, {code: 'notEnoughSpeech'}, 'notEnoughSpeech'],
    [422, {code: 'audioUndecodable'}, 'server'],
    [429, {code: 'dailyLimitReached'}, 'rateLimited'],
    [503, {code: 'serverBusy'}, 'server'],
    [500, '', 'server'],
    [502, '<h1>Bad Gateway</h1>', 'network'],
    [200, '<h1>Welcome</h1>', 'server'],
  ])('status %d with %j is the problem "%s"', async (status, body, problem) => {
    respondWith(status, body);

    expect(await api.submitTurn(INSTALL_ID, TURN)).toEqual({
      ok: false,
      problem,
    });
  });

  test('a dropped connection is a network problem', async () => {
    respond = response => response.destroy();

    expect(await api.submitTurn(INSTALL_ID, TURN)).toEqual({
      ok: false,
      problem: 'network',
    });
  });
});
