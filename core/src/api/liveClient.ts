import {SECOND} from '../time';
import {
  LIVE_HEARTBEAT_MS,
  LIVE_PATH,
  LIVE_UNAUTHORIZED,
  liveEventSchema,
  type LiveEvent,
} from './live';

const FIRST_RETRY_MS = SECOND / 2;
const LONGEST_RETRY_MS = 20 * SECOND;

interface LiveSocketOptions {
  /** The API's address, as `https://host`. */
  apiUrl: string;
  token?: string;
  onEvent(event: LiveEvent): void;
  /** The session is gone, and the socket has stopped for good. */
  onUnauthorized(): void;
}

/** Keeps a live socket open, through drops and silences. Returns the function that closes it. */
export function openLiveSocket(options: LiveSocketOptions): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let retryMs = FIRST_RETRY_MS;

  const after = (ms: number, action: () => void) => {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  };

  const close = () => {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };

  const reconnect = () => {
    close();
    // The jitter keeps every client from returning at once after a server restart.
    after(retryMs * (0.5 + Math.random()), connect);
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  };

  const expectHeartbeat = () => after(2 * LIVE_HEARTBEAT_MS, reconnect);

  function connect() {
    socket = new WebSocket(options.apiUrl.replace(/^http/, 'ws') + LIVE_PATH);
    expectHeartbeat();
    socket.onopen = () => socket.send(JSON.stringify({token: options.token}));
    socket.onmessage = message => {
      retryMs = FIRST_RETRY_MS;
      expectHeartbeat();
      // A newer server may send events that this client does not know.
      const event = liveEventSchema.safeParse(JSON.parse(String(message.data)));
      if (event.success) {
        options.onEvent(event.data);
      }
    };
    socket.onclose = ({code}) => {
      if (code === LIVE_UNAUTHORIZED) {
        close();
        options.onUnauthorized();
      } else {
        reconnect();
      }
    };
  }

  connect();
  return close;
}
