// The server's heartbeat comes every 25 s.
const SILENCE_LIMIT_MS = 60_000;
const CONNECT_LIMIT_MS = 15_000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 20_000;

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
        // A pull tells a sign-out from an outage, and shows either at once.
        if (failures === 0) notify();
        // Jitter keeps a restarted server from meeting every tablet at the same moment.
        const wait = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
        after(wait * (0.5 + Math.random()), connect);
      }

      socket = new WebSocket(url);
      after(CONNECT_LIMIT_MS, redial);
      socket.onopen = () => socket.send(JSON.stringify({ token, locationId }));
      socket.onclose = redial;
      socket.onmessage = ({ data }) => {
        after(SILENCE_LIMIT_MS, redial);
        const { type, lists } = JSON.parse(data);
        failures = 0;
        if (type !== "heartbeat") notify(lists);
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
