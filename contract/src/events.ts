/** Socket.IO events sent by the server. Payloads hold ids only; the client refetches. */
export interface ServerEvents {
  'feed:new': (payload: { reviewId: string }) => void;
  'follower:new': (payload: { userId: string }) => void;
  'activity:new': () => void;
}
