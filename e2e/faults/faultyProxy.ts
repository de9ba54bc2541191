import { once } from 'node:events';
import net from 'node:net';

/** A loopback TCP proxy between one phone and the server. */
export async function startFaultyProxy(serverUrl) {
  const sockets = new Set();
  let dropsNextResponse = false;

  function dropConnections() {
    for (const socket of sockets) socket.destroy();
  }

  function closeTogether(socket, peer) {
    sockets.add(socket);
    socket.on('error', () => peer.destroy());
    socket.on('close', () => {
      sockets.delete(socket);
      peer.end();
    });
  }

  const proxy = net.createServer((phoneSocket) => {
    const serverSocket = net.connect(new URL(serverUrl).port, '127.0.0.1');
    closeTogether(phoneSocket, serverSocket);
    closeTogether(serverSocket, phoneSocket);
    phoneSocket.pipe(serverSocket);
    serverSocket.on('data', (chunk) => {
      if (dropsNextResponse) dropConnections();
      else phoneSocket.write(chunk);
      dropsNextResponse = false;
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    dropConnections,
    /** The next request still reaches the server, but its answer is lost with the connection. */
    dropNextResponse() {
      dropsNextResponse = true;
    },
    close() {
      dropConnections();
      proxy.close();
    },
  };
}
