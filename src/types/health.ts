import * as z from 'zod';
import type { Routes } from './route';

export const healthRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server and its database answer',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  },
} as const satisfies Routes;
