// The server's heartbeat comes every 25 s.
const SILENCE_LIMIT_MS = 60_000;
const CONNECT_LIMIT_MS = 15_000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 20_000;

/** Null for what our server did not send. A throw in a socket's handler would end a native app. */
function readMessage(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

/** The NoticeChannel: a WebSocket to our own server, which only says what changed. */
export function createSocketChannel(http) {
  const url = http.urlOf("/live").replace(/^http/, "ws");
  const callbacks = new Set();
  const notify = (lists) => callbacks.forEach((callback) => callback(lists));

  function register({ token, locationId }) {
    let socket;
    let timer;
    let failures = 1;

    function after(ms, task) {
      clearTimeout(timer);
      timer = setTimeout(task, ms);
    }

    function hangUp() {
      clearTimeout(timer);
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
    }

    function connect() {
      function redial() {
        hangUp();
        // Jitter keeps a restarted server from meeting every tablet at the same moment.
        const wait = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
        after(wait * (0.5 + Math.random()), connect);
        // A pull tells a sign-out from an outage, and shows either at once.
        if (failures === 1) notify();
      }

      socket = new WebSocket(url);
      after(CONNECT_LIMIT_MS, redial);
      socket.onopen = () => socket.send(JSON.stringify({ token, locationId }));
      // Every error is followed by a close.
      socket.onerror = () => {};
      socket.onclose = redial;
      socket.onmessage = ({ data }) => {
        const message = readMessage(data);
        if (!message?.type) return;
        after(SILENCE_LIMIT_MS, redial);
        failures = 0;
        if (message.type !== "heartbeat") notify(message.lists);
      };
    }

    connect();
    return hangUp;
  }

  return {
    register,
    onNotice(callback) {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
  };
}
