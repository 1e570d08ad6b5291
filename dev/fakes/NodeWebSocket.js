import { WebSocket } from 'ws';

/** A phone's WebSocket for Node 20, which has none. It ignores an error that has no listener. */
export class NodeWebSocket extends WebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
}
