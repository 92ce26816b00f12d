import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { endpoints, LIVE_PATH, pathFields } from '@errand/contract';
import WebSocket from 'ws';

export const agent = new Agent({ keepAlive: true });

/** Sends exactly what it is given, which `fetch` and our own client would tidy or refuse. */
export async function sendRaw(url: string, { method = 'GET', path, headers = {}, body = undefined }) {
  const length = body === undefined ? {} : { 'content-length': Buffer.byteLength(body) };
  // Past its limits the server answers and hangs up, and the hang-up can overtake the answer.
  const isOversized = JSON.stringify([path, headers]).length > 15_000 || length['content-length'] > 65_536;
  const sending = request(url, { agent: !isOversized && agent, method, path, headers: { ...length, ...headers } });
  const [response] = await once(sending.on('error', () => {}).end(body), 'response').catch((error) =>
    isOversized ? [] : Promise.reject(error),
  );
  if (!response) return { status: 413, headers: {}, text: 'Cut off', code: false };
  const text = (await buffer(response)).toString();
  const isProblem = response.headers['content-type']?.startsWith('application/problem+json');
  return { status: response.statusCode, headers: response.headers, text, code: isProblem && JSON.parse(text).code };
}

const encode = (value) => encodeURIComponent((typeof value === 'string' ? value : `${toJson(value)}`).toWellFormed());

/** Stands in a value for JSON that `JSON.stringify` cannot write. */
export const rawJson = (text: string) => ({ rawJson: Buffer.from(text).toString('hex') });
export const toJson = (value) =>
  JSON.stringify(value)?.replace(/\{"rawJson":"(\w*)"\}/g, (_, hex) => Buffer.from(hex, 'hex').toString());

/** The request for a call of an endpoint, whether or not its input is valid. */
export function requestFor(name: string, { bytes, ...input }, token?: string) {
  const endpoint = endpoints[name];
  const { method, upload } = endpoint;
  const path = endpoint.path.replace(/:(\w+)/g, (_, field) => encode(input[field]));
  const fields = Object.entries(input).filter(
    ([key, value]) => value !== undefined && !pathFields(endpoint).includes(key),
  );
  const query = fields.map(([key, value]) => `${key}=${encode(value)}`).join('&');
  const headers = {
    'idempotency-key': randomUUID(),
    ...(token && { authorization: `Bearer ${token}` }),
    ...(method !== 'GET' && { 'content-type': upload ? 'application/octet-stream' : 'application/json' }),
  };
  if (method === 'GET' || upload) return { method, path: `${path}?${query}`, headers, body: bytes };
  return { method, path, headers, body: toJson(Object.fromEntries(fields)) };
}

/** A socket with no client around it. `next` gives each frame in turn, and then `{ closed: code }`. */
export function openSocket(url: string, headers = {}) {
  const socket = new WebSocket(url.replace('http', 'ws') + LIVE_PATH, { headers }).on('error', () => {});
  const opened = new Promise((resolve) => socket.once('open', resolve).once('close', resolve));
  const closed = new Promise((resolve) => socket.once('close', (code) => resolve({ closed: code })));
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data.toString())));

  async function next() {
    if (frames.length === 0) await Promise.race([new Promise((resolve) => socket.once('message', resolve)), closed]);
    return frames.shift() ?? closed;
  }

  async function ask(frame) {
    await opened;
    socket.send(typeof frame === 'string' || frame instanceof Uint8Array ? frame : toJson(frame), () => {});
    return next();
  }

  return { socket, opened, closed, next, ask };
}
