import { once } from 'node:events';
import { createServer } from 'node:net';

function encodeInt32(value) {
  const buffer = Buffer.alloc(4);
  buffer.writeInt32BE(value);
  return buffer;
}

function encodeMessage(type, ...parts) {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([Buffer.from(type), encodeInt32(body.length + 4), body]);
}

const AUTHENTICATION_OK = encodeMessage('R', encodeInt32(0));
const READY_FOR_QUERY = encodeMessage('Z', 'I');

/** The server's reply to each successive client message, in PostgreSQL's wire protocol. */
const REPLIES = {
  missingRole: [encodeMessage('E', 'SFATAL\0C28000\0Mrole "awa" does not exist\0\0')],
  wrongPassword: [encodeMessage('E', 'SFATAL\0C28P01\0Mpassword authentication failed\0\0')],
  passwordRequired: [
    encodeMessage('R', encodeInt32(10), 'SCRAM-SHA-256\0\0'),
    encodeMessage('R', encodeInt32(11), 'r=nonce,s=c2FsdA==,i=4096'),
  ],
  noCreatePrivilege: [
    Buffer.concat([AUTHENTICATION_OK, READY_FOR_QUERY]),
    Buffer.concat([encodeMessage('C', 'SELECT 0\0'), READY_FOR_QUERY]),
  ],
};

/** A real server reaches these states only through a superuser and an edit of `pg_hba.conf`. */
export async function startFakePostgres(state: keyof typeof REPLIES) {
  const server = createServer((socket) => {
    const replies = [...REPLIES[state]];
    socket.on('data', () => (replies.length > 0 ? socket.write(replies.shift()) : socket.end()));
    socket.on('error', () => socket.destroy());
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `postgres://awa@127.0.0.1:${server.address().port}/fuel_card`;
}
