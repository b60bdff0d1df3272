import { io, type Socket } from 'socket.io-client';
import { waitFor } from './waitFor';

type Payload = Record<string, unknown>;

export interface TestSocket {
  socket: Socket;
  /** What has arrived under an event's name, oldest first. */
  received(event: string): Payload[];
  /** Waits for an event that no earlier `next` has returned. */
  next(event: string, matches?: (payload: Payload) => boolean): Promise<Payload>;
}

/** Rejects when the server refuses the connection. */
export async function openSocket(url: string, token: string, teamId: string): Promise<TestSocket> {
  const socket = io(url, {
    auth: { token, teamId },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const arrivals: { event: string; payload: Payload; taken?: boolean }[] = [];
  socket.onAny((event, payload = {}) => arrivals.push({ event, payload }));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', (error) => {
      socket.close();
      reject(error);
    });
  });
  const named = (event: string) => arrivals.filter((arrival) => arrival.event === event);

  return {
    socket,
    received: (event) => named(event).map(({ payload }) => payload),
    next: (event, matches = () => true) =>
      waitFor(`the socket event ${event}`, () => {
        const arrival = named(event).find(({ taken, payload }) => !taken && matches(payload));
        if (arrival) arrival.taken = true;
        return arrival?.payload;
      }),
  };
}
