function parseMessage(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Opens the /live WebSocket and authenticates it. `onClose(closeCode)` is called when the connection
 * fails or the server ends it. No callback is called after `close()`.
 */
export function openLiveSocket({ baseUrl, token, onMessage, onClose }) {
  const socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/live`);
  const send = (message) => socket.send(JSON.stringify(message));

  socket.onopen = () => send({ token });
  socket.onclose = ({ code }) => onClose(code);
  socket.onmessage = ({ data }) => {
    const message = parseMessage(data);
    if (message) onMessage(message);
  };

  function close() {
    socket.onopen = null;
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  }

  return { send, close };
}
