import * as z from 'zod';
import type { Routes } from './route';

export const schoolRoutes = {
  school: {
    method: 'GET',
    path: '/school',
    summary: 'Which optional services this school has set up',
    access: 'public',
    reply: z.object({ email: z.boolean(), push: z.boolean() }),
  },
} as const satisfies Routes;
