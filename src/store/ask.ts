import type { Route, RouteInput, RouteReply } from '../types/route';
import type { Thunk } from './Thunk';

/** One request outside the cache, for when only the server's word will do. It throws a refusal. */
export const ask =
  <R extends Route>(route: R, input: RouteInput<R>): Thunk<RouteReply<R>> =>
  async (_, __, { client }) => {
    const { data, error } = await client.send({ route, ...input });
    if (error) throw error;
    return data as RouteReply<R>;
  };
